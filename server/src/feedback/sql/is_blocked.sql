create function is_blocked(thread feedback) returns boolean language sql immutable as $$
    select thread.blocked_by_consumer or thread.blocked_by_owner
$$;
