// These queues have no foreign keys, to keep a write cheap: a job whose subject is gone is dropped when due.
export default `
-- What happened, written in the transaction that caused it.
create table notices (
    id bigint generated always as identity primary key,
    recipient_id uuid not null,
    kind text not null,
    feedback_id uuid,
    place_id uuid,
    created_at timestamptz(3) not null default now()
);

-- A thread that will be mailed about, unless a push or the reader gets there first. Once mailed, it has no due time.
create table pending_mail (
    feedback_id uuid not null,
    recipient_id uuid not null,
    reminder boolean not null,
    due_at timestamptz(3),
    primary key (feedback_id, recipient_id, reminder)
);
create index pending_mail_by_due_time on pending_mail (due_at) where due_at is not null;
create index pending_mail_by_recipient on pending_mail (recipient_id, due_at) where due_at is not null;

create function forget_pending_mail() returns trigger language plpgsql as $$
begin
    delete from pending_mail where feedback_id = old.id and (tg_op = 'DELETE' or not reminder and case recipient_id
        when new.owner_id then not new.unread_by_owner else new.consumer_unread_count = 0 end);
    return null;
end $$;
create trigger forget_mail_when_read after update on feedback for each row
    when (old.unread_by_owner > new.unread_by_owner or old.consumer_unread_count > new.consumer_unread_count)
    execute function forget_pending_mail();
create trigger forget_mail_when_deleted after delete on feedback for each row execute function forget_pending_mail();

-- One push or one mail. A worker leases it by moving its due time.
create table deliveries (
    id bigint generated always as identity primary key,
    channel text not null check (channel in ('push', 'mail')),
    recipient_id uuid not null,
    kind text not null,
    subject_ids uuid[] not null,
    settled_tokens text[] not null default '{}',
    attempts integer not null default 0,
    due_at timestamptz(3) not null default now(),
    created_at timestamptz(3) not null default now()
);
create index deliveries_by_due_time on deliveries (channel, due_at);

create table reminder_sweep (swept_at timestamptz(3) not null);
insert into reminder_sweep values (now());
`;
