create function mark_feedback_changed() returns trigger language plpgsql as $$
begin
    -- Counting it under another day, after a change of time zone, changes nothing that a device holds.
    if new.changed <> old.changed or new.day <> old.day and new.rated_at = old.rated_at then return new; end if;
    new.version := old.version + 1;
    new.changed := current_change();
    new.updated_at := greatest(old.updated_at, clock_timestamp());
    return new;
end $$;

create trigger mark_changed before update on feedback for each row execute function mark_feedback_changed();
