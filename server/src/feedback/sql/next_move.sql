-- No two moves of a thread share a time, so that a reader can say up to which they have seen.
create function next_move(last_move timestamptz) returns timestamptz language sql as $$
    select greatest(clock_timestamp(), last_move + interval '1 millisecond')
$$;
