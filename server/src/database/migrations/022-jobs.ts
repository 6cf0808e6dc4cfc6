export default `
-- A worker leases a job by moving its due time. The key is the only index that a rating's job pays for.
create table jobs (
    id uuid not null default gen_random_uuid(),
    name text collate "C" not null,
    key text collate "C",
    data jsonb not null default '{}',
    attempts integer not null default 0,
    due_at timestamptz not null default clock_timestamp(),
    primary key (name, due_at, id)
);
create unique index jobs_by_key on jobs (name, key) where key is not null;
`;
