export default `
create function current_change() returns bigint language sql as 'select pg_current_xact_id()::text::bigint';

create table sync_epoch (epoch text not null, cluster text not null);
insert into sync_epoch values ('', '');

create table feedback (
    id uuid primary key default gen_random_uuid(),
    client_id text collate "C" not null,
    place_id uuid not null references places on delete cascade,
    -- The place's owner, copied so that an Inbox is one index range.
    owner_id uuid not null,
    consumer_id uuid not null references users,
    score smallint not null check (score between 1 and 5),
    answers jsonb not null default '{}',
    asked jsonb not null default '[]',
    opinion_type text collate "C" not null,
    text text not null default '',
    language text not null default 'und',
    phrase_keys jsonb not null default '[]',
    photo_id uuid references photos,
    recommend boolean not null,
    consumer_lat double precision not null,
    consumer_lng double precision not null,
    state text collate "C" not null default 'new',
    unanswered_since timestamptz(3) default now(),
    first_reply_at timestamptz(3),
    message_count integer not null default 0,
    last_message jsonb,
    consumer_read_seq integer not null default 0,
    owner_read_seq integer not null default 0,
    consumer_unread_count integer not null default 0,
    owner_unread_count integer not null default 0,
    needs_reply boolean not null generated always as (
        state <> 'resolved' and unanswered_since is not null and (opinion_type <> 'praise' or message_count > 0)
    ) stored,
    unread_by_owner boolean not null generated always as (state = 'new' or owner_unread_count > 0) stored,
    version integer not null default 1,
    changed bigint not null default current_change(),
    rated_at timestamptz(3) not null default now(),
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now()
);
create unique index feedback_by_client on feedback (consumer_id, client_id);
create index feedback_by_visit on feedback (consumer_id, place_id, rated_at);
create index feedback_by_arrival on feedback (created_at);
create index feedback_by_owner on feedback (owner_id, created_at, id);
create index feedback_by_owner_filter
    on feedback (owner_id, score, opinion_type, state, needs_reply, unread_by_owner, created_at, id);
create index feedback_by_place_filter
    on feedback (place_id, score, opinion_type, state, needs_reply, unread_by_owner, created_at, id);
create index feedback_by_change on feedback (changed);
create index feedback_by_owner_change on feedback (owner_id, changed, id);
create index feedback_by_photo on feedback (photo_id) where photo_id is not null;

create function mark_feedback_changed() returns trigger language plpgsql as $$
begin
    new.version := old.version + 1;
    new.changed := current_change();
    new.updated_at := greatest(old.updated_at, clock_timestamp());
    return new;
end $$;
create trigger mark_changed before update on feedback
    for each row when (new.changed = old.changed) execute function mark_feedback_changed();

create table deleted_feedback (
    id uuid primary key,
    client_id text collate "C" not null,
    place_id uuid not null,
    owner_id uuid references users on delete set null,
    consumer_id uuid references users on delete set null,
    rated_at timestamptz(3) not null,
    reward_redeemed boolean not null default false,
    changed bigint not null default current_change()
);
create index deleted_feedback_by_change on deleted_feedback (changed);
create index deleted_feedback_by_owner on deleted_feedback (owner_id, changed, id);
create index deleted_feedback_by_consumer on deleted_feedback (consumer_id, place_id);

create table blocks (
    consumer_id uuid not null references users on delete cascade,
    place_id uuid not null references places on delete cascade,
    by_consumer boolean not null default false,
    by_owner boolean not null default false,
    primary key (consumer_id, place_id)
);
create index blocks_by_place on blocks (place_id);

create table messages (
    id uuid primary key default gen_random_uuid(),
    client_id text collate "C" not null,
    feedback_id uuid not null references feedback on delete cascade,
    seq integer not null,
    sender_id uuid not null,
    text text not null,
    language text not null,
    phrase_key text,
    sent_at timestamptz(3) not null default now(),
    read_at timestamptz(3)
);
create unique index messages_in_order on messages (feedback_id, seq);
create unique index messages_by_client on messages (feedback_id, sender_id, client_id);
`;
