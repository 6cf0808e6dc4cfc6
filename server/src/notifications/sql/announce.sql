-- Call in the transaction in which something happened in a thread. Who is told, and how, is worked out later.
-- The kinds are those of the contract's ThreadEvent, and the side is the one to be told.
create function announce(thread_id uuid, kind text, to_side text) returns void language plpgsql as $$
begin
    insert into jobs (name, data)
    values ('thread news', jsonb_build_object('feedbackId', thread_id, 'kind', kind, 'to', to_side));
end $$;
