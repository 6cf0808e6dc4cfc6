create function tally_outcome(item feedback, zone text, step integer) returns void language plpgsql as $$
declare
    wait_ms bigint := extract(epoch from item.first_reply_at - item.created_at) * 1000;
begin
    if zone is null or not (item.first_reply_at is not null or item.state = 'resolved') or item.rated_at < now() - interval '32 days' then return; end if;
    insert into outcomes as tally
    select item.owner_id, scope_id, (item.rated_at at time zone zone)::date::timestamp at time zone zone, band, step,
        step * (item.state = 'resolved')::integer, step * greatest(wait_ms, 0)
    from unnest(array[item.place_id, item.owner_id]) scope_id, (
        select case when wait_ms is null then -1 else floor(ln(greatest(wait_ms, 1)::float8) / ln(1.1::float8)) end
    ) wait (band)
    on conflict (owner_id, scope_id, day_start, band) do update set count = tally.count + excluded.count,
        resolved_count = tally.resolved_count + excluded.resolved_count,
        wait_ms_sum = tally.wait_ms_sum + excluded.wait_ms_sum;
end $$;
