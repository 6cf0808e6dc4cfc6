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

create table push_keys (
    is_only boolean primary key default true check (is_only),
    public_key text not null,
    private_key text not null
);

-- A browser's token is its endpoint, and its pushes are encrypted for its keys.
alter table devices
    drop constraint devices_platform_check,
    add check (platform in ('ios', 'android', 'web')),
    add keys jsonb,
    add is_failing boolean not null default false;

-- The weight is 1 for a problem and 2 for an urgent one. Weightier news is mailed even if the last mail is unread.
alter table pending_mail add alert text not null default 'message', add weight smallint not null default 0;
drop index pending_mail_by_due_time;
update pending_mail set alert = case when reminder then 'reminder' else 'feedback' end
from feedback where id = feedback_id and (reminder or state = 'new');

-- What was queued becomes jobs.
insert into jobs (name, data, due_at)
select 'thread news', jsonb_build_object(
    'feedbackId', feedback_id, 'kind', notices.kind,
    'to', case recipient_id when consumer_id then 'consumer' else 'business' end
), notices.created_at
from notices join feedback on feedback.id = feedback_id;

insert into jobs (name, data, attempts, due_at)
select 'push', jsonb_build_object('userId', recipient_id, 'token', token, 'kind', kind, 'feedbackId', subject_ids[1]),
    attempts, due_at
from deliveries join devices on user_id = recipient_id and token <> all (settled_tokens) where channel = 'push';

insert into jobs (name, data, attempts, due_at)
select 'mail', jsonb_build_object('userId', recipient_id, 'threads', (
    select coalesce(jsonb_agg(jsonb_build_object('id', feedback.id, 'alert', case
        when deliveries.kind = 'reminder' then 'reminder' when state = 'new' then 'feedback' else 'message'
    end)), '[]') from feedback where feedback.id = any (subject_ids)
)), attempts, due_at
from deliveries where channel = 'mail' and kind <> 'place_waiting';

insert into jobs (name, key, data)
select 'waiting places', 'all', '{"hasNews": true}'
where exists (select from notices where kind = 'place_waiting') or exists (select from deliveries where kind = 'place_waiting');

insert into jobs (name, key, data, due_at)
select 'digest', recipient_id::text, '{"streak": 0}', min(due_at)
from pending_mail where due_at is not null group by recipient_id;

insert into jobs (name, key, data, due_at)
select 'reminder', id::text, jsonb_build_object('since', extract(epoch from coalesce(unanswered_since, created_at))),
    created_at + interval '15 minutes'
from feedback
where created_at > (select greatest(swept_at, now() - interval '1 day') from reminder_sweep) - interval '15 minutes'
    and is_problem and state <> 'resolved' and first_reply_at is null;

drop table notices, deliveries, reminder_sweep;
`;
