-- Whatever concerns all of one consumer's ratings of one place takes turns here.
create function lock_visits(consumer uuid, place uuid) returns void language plpgsql as $$
begin
    perform pg_advisory_xact_lock(hashtextextended(consumer::text || place::text, 0));
end $$;
