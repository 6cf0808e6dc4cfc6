export default `
create table flags (
    id uuid primary key default gen_random_uuid(),
    kind text not null check (kind in ('place', 'thread', 'renamed', 'moved')),
    reason text not null,
    place_id uuid not null references places on delete cascade,
    feedback_id uuid references feedback on delete set null,
    reporter_id uuid references users on delete cascade,
    accused_id uuid not null references users on delete cascade,
    created_at timestamptz(3) not null default now(),
    closed_at timestamptz(3)
);
create index flags_open on flags (created_at, id) where closed_at is null;
create index flags_by_place on flags (place_id);
create index flags_by_feedback on flags (feedback_id);
`;
