-- Who is told. It is asked again just before sending, since a retry can come after someone has left the team.
-- Whoever has taken a thread spares the others, except from a new urgent problem.
create function alert_recipients(thread alert_threads, kind text, to_business boolean) returns setof uuid
language sql stable as $$
    select thread.consumer_id where not to_business
    union all
    select user_id from (
        select user_id, is_owner, on_duty, bool_or(on_duty) over () as is_staffed,
            bool_or(on_duty and user_id = thread.taken_by) over () and not (kind = 'problem' and thread.urgent) as is_taken
        from (
            select user_id, is_owner, (select on_duty from users where id = user_id and not suspended)
            from staff where place_id = thread.place_id offset 0
        ) as people
        where on_duty is not null
    ) as team
    where to_business and (kind not in ('reminder', 'overdue') or thread.is_waiting) and (
        is_owner and (kind in ('reminder', 'overdue') or not is_staffed)
        or on_duty and kind <> 'overdue' and (is_taken is not true or user_id = thread.taken_by)
    )
$$;
