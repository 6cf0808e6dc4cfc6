-- Reopens a resolved thread that the caller has locked. Past a block, the other side is not made to look.
create function reopen_thread(thread feedback, actor uuid) returns feedback language plpgsql as $$
declare
    by_consumer boolean := actor = thread.consumer_id;
    is_heard boolean := not is_blocked(thread);
begin
    update feedback set state = 'in_conversation', handled_at = null, lines = with_line(thread, 'reopened', actor),
        -- Whoever had it may have gone home since.
        taken_by = case when not by_consumer then taken_by end,
        unanswered_since = case when by_consumer then now() end,
        unread_by_owner = unread_by_owner or by_consumer and is_heard,
        consumer_has_news = consumer_has_news or not by_consumer and is_heard,
        moved_at = case when is_heard then next_move(moved_at) else moved_at end
    where id = thread.id returning * into thread;
    return thread;
end $$;
