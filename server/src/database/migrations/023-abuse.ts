export default `
alter table users add column suspension_reason text;

-- In the shape that rate-limiter-flexible reads. The counts last minutes, so they start afresh.
drop table attempts;
create table attempts (key text collate "C" primary key, points integer not null, expire bigint);

-- A flag outlives the account that it is about.
alter table flags
    drop constraint flags_kind_check,
    add constraint flags_kind_check check (kind in ('place', 'thread', 'renamed', 'moved', 'burst')),
    drop constraint flags_accused_id_fkey,
    alter column accused_id drop not null,
    add constraint flags_accused_id_fkey foreign key (accused_id) references users on delete set null,
    -- Set while a burst's accounts are suspended as a group.
    add column group_suspended_at timestamptz(3);
create index flags_by_accused on flags (accused_id);
create index flags_by_reporter on flags (reporter_id);

-- The new accounts and guests whose ratings made up a burst.
create table flag_members (
    flag_id uuid not null references flags on delete cascade,
    user_id uuid not null references users on delete cascade,
    -- By this flag, so that restoring the group leaves alone whoever was suspended for something else.
    suspended boolean not null default false,
    primary key (flag_id, user_id)
);
create index flag_members_by_user on flag_members (user_id);
`;
