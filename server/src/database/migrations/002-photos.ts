export default `
create table photos (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    data bytea not null,
    created_at timestamptz(3) not null default now()
);
-- A JPEG does not compress.
alter table photos alter column data set storage external;
create index photos_by_owner on photos (owner_id);
`;
