export default `
create table offers (
    id uuid primary key default gen_random_uuid(),
    place_id uuid not null references places on delete cascade,
    title text not null,
    description text not null default '',
    kind text not null check (kind in ('percent', 'fixed', 'gift')),
    value double precision not null default 0,
    currency text,
    expiry_days integer not null,
    stock integer check (stock >= 0),
    auto boolean not null,
    active boolean not null default true,
    created_at timestamptz(3) not null default now()
) with (fillfactor = 85);
create index offers_by_place on offers (place_id, created_at, id);
create unique index offers_automatic on offers (place_id) where auto and active;

-- A reward copies its terms, and outlives its offer, its feedback and its place.
create table rewards (
    id uuid primary key default gen_random_uuid(),
    client_id uuid,
    offer_id uuid,
    feedback_id uuid references feedback on delete set null,
    consumer_id uuid not null references users on delete cascade,
    place_id uuid,
    place_name text not null,
    code text collate "C" not null unique,
    automatic boolean not null,
    title text not null,
    description text not null,
    kind text not null,
    value double precision not null,
    currency text,
    issued_at timestamptz(3) not null default now(),
    expires_at timestamptz(3) not null,
    redeemed_at timestamptz(3),
    expired_reason text
);
create index rewards_by_consumer on rewards (consumer_id, issued_at, id);
create index rewards_by_feedback on rewards (feedback_id);
create unique index rewards_by_client on rewards (feedback_id, client_id) where client_id is not null;

-- Takes one from the stock and issues it. Gives no row when the offer is stopped, sold out or another place's.
create function issue_reward(offer uuid, thread feedback, new_code text, is_automatic boolean, client uuid)
returns setof rewards language plpgsql as $$
begin
    return query
    with taken as (
        update offers set stock = stock - 1
        where id = offer and place_id = thread.place_id and active and (auto or not is_automatic)
            and (stock is null or stock > 0)
        returning *
    )
    insert into rewards (
        client_id, offer_id, feedback_id, consumer_id, place_id, place_name, code, automatic,
        title, description, kind, value, currency, expires_at
    )
    select client, id, thread.id, thread.consumer_id, place_id, (select name from places where id = thread.place_id),
        new_code, is_automatic, title, description, kind, value, currency, now() + expiry_days * interval '24 hours'
    from taken
    returning *;
end $$;
`;
