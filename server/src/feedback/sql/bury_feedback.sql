-- Deletes feedback, and leaves a tombstone from which devices learn of it.
create function bury_feedback(ids uuid[]) returns void language plpgsql as $$
begin
    with buried as (delete from feedback where id = any (ids) returning *)
    insert into deleted_feedback (id, client_id, place_id, owner_id, consumer_id, rated_at)
    select id, client_id, place_id, owner_id, consumer_id, rated_at from buried;
end $$;
