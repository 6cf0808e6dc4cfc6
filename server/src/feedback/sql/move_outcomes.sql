create function move_outcomes() returns trigger language plpgsql as $$
begin
    perform tally_outcome(feedback, old.time_zone, -1), tally_outcome(feedback, new.time_zone, 1)
    from feedback where place_id = new.id and (feedback.first_reply_at is not null or feedback.state = 'resolved');
    return null;
end $$;

create trigger move_outcomes after update of time_zone on places
    for each row when (old.time_zone <> new.time_zone) execute function move_outcomes();
