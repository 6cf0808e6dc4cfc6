-- The one definition of a problem, of urgent, of needing a reply, and of unread for the consumer.
create function derive_feedback() returns trigger language plpgsql as $$
declare
    is_open boolean := new.state <> 'resolved' and new.handled_at is null;
begin
    if new.day is null or new.rated_at <> old.rated_at then
        new.day := (new.rated_at at time zone (select time_zone from places where id = new.place_id))::date;
    end if;
    new.moved_at := coalesce(new.moved_at, new.created_at);

    new.is_problem := new.kind = 'call' or new.opinion_type = 'complaint' or new.score <= 2
        or new.latest_problem is not null;
    new.urgent := is_open and new.holds_urgent;
    new.needs_reply := is_open and new.unanswered_since is not null and not is_blocked(new)
        and not new.consumer_suspended and (new.opinion_type is distinct from 'praise' or new.state = 'in_conversation');
    new.unread_by_consumer := new.consumer_has_news or new.consumer_unread_count > 0;
    new.facets := facets_of(new.score, new.opinion_type, new.state, new.needs_reply, new.unread_by_owner);
    return new;
end $$;

create trigger derive before insert or update on feedback for each row execute function derive_feedback();
