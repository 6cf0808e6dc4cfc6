-- A person has given a reward in this thread. It is no message, but it is news to the consumer.
create function note_reward(thread_id uuid) returns void language sql as $$
    update feedback set consumer_has_news = true, moved_at = next_move(moved_at) where id = thread_id
$$;
