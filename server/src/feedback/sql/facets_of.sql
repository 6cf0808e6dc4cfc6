-- All that the Inbox filters by, as one number. Unread is its highest digit, so what is unread is one index range.
create function facets_of(score smallint, opinion_type text, state text, needs_reply boolean, unread boolean)
returns smallint language sql immutable as $$
    select (
        coalesce(score, 0)
        + case opinion_type when 'praise' then 6 when 'suggestion' then 12 when 'criticism' then 18
            when 'complaint' then 24 else 0 end
        + case state when 'seen' then 30 when 'in_conversation' then 60 when 'resolved' then 90 else 0 end
        + case when needs_reply then 120 else 0 end + case when unread then 240 else 0 end
    )::smallint
$$;
