const OLDEST = "now() - interval '32 days'";
const hasOutcome = (row: string): string => `(${row}.first_reply_at is not null or ${row}.state = 'resolved')`;
const tallied = (row: string): string =>
    `(${row}.first_reply_at, ${row}.state = 'resolved', ${row}.rated_at, ${row}.created_at)`;

export default `
-- How recent feedback fared, once for each place and once for each owner, so that an Inbox's summary costs the same
-- however much there is. Waits for the first reply go in bands, each a tenth wider than the last. Band -1 has no reply.
create table outcomes (
    owner_id uuid not null references users on delete cascade,
    scope_id uuid not null,
    -- When the place's local day began.
    day_start timestamptz not null,
    band smallint not null,
    count integer not null,
    resolved_count integer not null,
    wait_ms_sum bigint not null,
    primary key (owner_id, scope_id, day_start, band)
) with (fillfactor = 85);

create function tally_outcome(item feedback, zone text, step integer) returns void language plpgsql as $$
declare
    wait_ms bigint := extract(epoch from item.first_reply_at - item.created_at) * 1000;
begin
    if zone is null or not ${hasOutcome('item')} or item.rated_at < ${OLDEST} then return; end if;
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

-- The lock keeps the place's time zone from changing meanwhile. A place that is gone went with its owner.
create function retally_outcome() returns trigger language plpgsql as $$
declare
    zone text;
begin
    if greatest(old.rated_at, new.rated_at) < ${OLDEST} then return null; end if;
    select time_zone into zone from places where id = coalesce(new.place_id, old.place_id) for no key update;
    if tg_op <> 'INSERT' then perform tally_outcome(old, zone, -1); end if;
    if tg_op <> 'DELETE' then perform tally_outcome(new, zone, 1); end if;
    return null;
end $$;
create trigger tally_added after insert on feedback
    for each row when ${hasOutcome('new')} execute function retally_outcome();
create trigger tally_changed after update on feedback
    for each row when (${tallied('old')} is distinct from ${tallied('new')}) execute function retally_outcome();
create trigger tally_deleted after delete on feedback
    for each row when ${hasOutcome('old')} execute function retally_outcome();

create function move_outcomes() returns trigger language plpgsql as $$
begin
    perform tally_outcome(feedback, old.time_zone, -1), tally_outcome(feedback, new.time_zone, 1)
    from feedback where place_id = new.id and ${hasOutcome('feedback')};
    return null;
end $$;
create trigger move_outcomes after update of time_zone on places
    for each row when (old.time_zone <> new.time_zone) execute function move_outcomes();

select count(tally_outcome(feedback, time_zone, 1)) from feedback join places on places.id = place_id
where ${hasOutcome('feedback')} and rated_at >= ${OLDEST};
`;
