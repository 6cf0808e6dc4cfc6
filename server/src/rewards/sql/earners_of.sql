-- The three under which "one reward a day" is counted. The account comes first.
create function earners_of(consumer uuid, mailbox text, device uuid) returns uuid[] language sql immutable as $$
    select array_remove(array[consumer, md5('mailbox ' || mailbox)::uuid, md5('device ' || device::text)::uuid], null)
$$;
