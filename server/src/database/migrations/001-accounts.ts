export default `
create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    email_verified boolean not null default false,
    password_hash text,
    display_name text not null,
    role text check (role in ('consumer', 'business', 'operator')),
    language text not null,
    notify_by_push boolean not null default true,
    notify_by_mail boolean not null default true,
    suspended boolean not null default false,
    created_at timestamptz(3) not null default now()
);
create index users_operators on users (created_at) where role = 'operator';

create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    by_link boolean not null default false,
    generation integer not null default 0,
    generation_since timestamptz(3) not null default now()
);
create index sessions_by_user on sessions (user_id);

create table session_tokens (
    token_hash text primary key,
    refresh_hash text not null unique,
    session_id uuid not null references sessions on delete cascade,
    generation integer not null,
    issued_at timestamptz(3) not null default now()
);
create index session_tokens_by_session on session_tokens (session_id);

create table devices (
    token text primary key,
    platform text not null check (platform in ('ios', 'android')),
    session_id uuid not null unique references sessions on delete cascade,
    user_id uuid not null references users on delete cascade
);
create index devices_by_user on devices (user_id);

create table sign_in_links (
    token_hash text primary key,
    email text not null,
    language text not null,
    expires_at timestamptz(3) not null
);

create table attempts (
    key text primary key,
    count integer not null,
    resets_at timestamptz(3) not null
);
`;
