-- The lock keeps the place's time zone from changing meanwhile. A place that is gone went with its owner.
create function retally_outcome() returns trigger language plpgsql as $$
declare
    zone text;
begin
    if greatest(old.rated_at, new.rated_at) < now() - interval '32 days' then return null; end if;
    select time_zone into zone from places where id = coalesce(new.place_id, old.place_id) for no key update;
    if tg_op <> 'INSERT' then perform tally_outcome(old, zone, -1); end if;
    if tg_op <> 'DELETE' then perform tally_outcome(new, zone, 1); end if;
    return null;
end $$;

create trigger tally_added after insert on feedback
    for each row when (new.first_reply_at is not null or new.state = 'resolved') execute function retally_outcome();

create trigger tally_changed after update on feedback
    for each row when ((old.first_reply_at, old.state = 'resolved', old.rated_at, old.created_at) is distinct from (new.first_reply_at, new.state = 'resolved', new.rated_at, new.created_at)) execute function retally_outcome();

create trigger tally_deleted after delete on feedback
    for each row when (old.first_reply_at is not null or old.state = 'resolved') execute function retally_outcome();
