-- Adds an answered or settled problem to the Inbox's summary (step 1), or takes it out (step -1).
create function tally_outcome(item feedback, step integer) returns void language plpgsql as $$
declare
    is_settled boolean := item.state = 'resolved' or item.handled_at is not null;
    wait_band smallint := case when item.problem_wait_ms is null then -1
        else floor(ln(greatest(item.problem_wait_ms, 1)::float8) / ln(1.1::float8)) end;
begin
    if not item.is_problem or item.consumer_suspended or wait_band < 0 and not is_settled
        or item.day < current_date - 32 then return; end if;
    -- A place that is gone may have gone with its owner.
    perform from places where id = item.place_id for no key update;
    if not found then return; end if;

    insert into outcomes as tally
    select item.owner_id, scope_id, item.day, wait_band, step, step * (item.state = 'resolved')::integer,
        step * is_settled::integer, step * coalesce(item.problem_wait_ms, 0)
    from unnest(array[item.place_id, item.owner_id]) scope_id
    on conflict (owner_id, scope_id, day, band) do update set count = tally.count + excluded.count,
        resolved_count = tally.resolved_count + excluded.resolved_count,
        settled_count = tally.settled_count + excluded.settled_count,
        wait_ms_sum = tally.wait_ms_sum + excluded.wait_ms_sum;
end $$;
