-- What alerts need to know of a thread. A blocked one, or a suspended guest's, alerts nobody.
create view alert_threads as
select id, place_id, owner_id, consumer_id, taken_by, score, urgent, is_problem, unread_by_owner, unread_by_consumer,
    -- A low score marked as praise needs no reply, but is a problem all the same.
    is_problem and (needs_reply or message_count = 0 and state in ('new', 'seen') and handled_at is null) as is_waiting,
    extract(epoch from coalesce(unanswered_since, created_at)) as waiting_since,
    case when spot_kind is not null then jsonb_build_object('kind', spot_kind, 'label', spot_label) end as spot
from feedback where not (blocked_by_consumer or blocked_by_owner or consumer_suspended);
