-- A thread's latest 50 lines, after one is added.
create function with_line(thread feedback, kind text, actor uuid) returns jsonb language sql as $$
    select case when jsonb_array_length(thread.lines) < 50 then thread.lines else thread.lines - 0 end
        || jsonb_build_object(
            'kind', kind, 'side', case actor when thread.consumer_id then 'consumer' else 'business' end,
            'userId', nullif(actor, thread.consumer_id), 'afterSeq', thread.message_count,
            'at', iso_time(clock_timestamp())
        )
$$;
