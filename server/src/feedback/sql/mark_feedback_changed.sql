create function mark_feedback_changed() returns trigger language plpgsql as $$
begin
    new.version := old.version + 1;
    new.changed := current_change();
    new.updated_at := greatest(old.updated_at, clock_timestamp());
    return new;
end $$;

create trigger mark_changed before update on feedback
    for each row when (new.changed = old.changed) execute function mark_feedback_changed();
