export default `
-- The version rises whenever the owner sets the stock, so that a reward from before is not put back into it.
alter table offers add column stock_version integer not null default 0, add column language text not null default 'und';

alter table rewards add column stock_version integer not null default 0,
    add column language text not null default 'und',
    add column redeemed_by uuid references users on delete set null;
create index rewards_redeemed on rewards (place_id, redeemed_at, id) where redeemed_at is not null;
create index rewards_by_redeemer on rewards (redeemed_by) where redeemed_by is not null;

-- The device is kept only while the reward waits for a confirmed address.
alter table feedback add column withheld_reward text, add column claim_device_id uuid;

-- Who has lately earned a place's automatic reward: an account, a mailbox or a device. It outlives the account.
create table reward_earners (
    place_id uuid not null,
    earner uuid not null,
    consumer_id uuid not null,
    rated_at timestamptz(3) not null,
    unconfirmed boolean not null default false,
    withdrawn boolean not null default false,
    primary key (place_id, earner)
);
create index reward_earners_unconfirmed on reward_earners (place_id, rated_at) where unconfirmed;

insert into reward_earners (place_id, earner, consumer_id, rated_at)
select place_id, consumer_id, consumer_id, max(rated_at) from (
    select place_id, consumer_id, rated_at from deleted_feedback where reward_redeemed and consumer_id is not null
    union all
    select feedback.place_id, feedback.consumer_id, rated_at
    from rewards join feedback on feedback.id = feedback_id where automatic
) earned
where rated_at > now() - interval '2 days' group by 1, 2;
`;
