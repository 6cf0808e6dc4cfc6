-- Whatever concerns all of one consumer's feedback for one place takes turns here.
create function lock_visits(consumer uuid, place uuid) returns void language sql as $$
    select pg_advisory_xact_lock(hashtextextended(consumer::text || place::text, 0))
$$;
