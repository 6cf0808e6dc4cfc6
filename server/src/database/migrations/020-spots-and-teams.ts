const IS_PROBLEM = "(opinion_type = 'complaint' or score <= 2 or latest_problem is not null)";

const TABLES = `
create table spots (
    id uuid primary key default gen_random_uuid(),
    place_id uuid not null references places on delete cascade,
    position integer not null,
    kind text not null check (kind in ('table', 'room', 'seat', 'area')),
    label text not null,
    code text collate "C" not null unique,
    -- The calls made with this code in the hour that began with the first of them.
    call_count integer not null default 0,
    calls_since timestamptz(3),
    unique (place_id, kind, label)
);
create index spots_in_order on spots (place_id, position);

create table members (
    place_id uuid not null references places on delete cascade,
    user_id uuid not null references users on delete cascade,
    joined_at timestamptz(3) not null default now(),
    -- Of the request by which they joined.
    client_id text collate "C",
    primary key (place_id, user_id)
);
create index members_by_user on members (user_id);

create table invitations (
    token_hash text primary key,
    place_id uuid not null references places on delete cascade,
    expires_at timestamptz(3) not null
);
create index invitations_by_place on invitations (place_id);

alter table users add column on_duty boolean not null default true;

-- How many threads of a local day hold a problem phrase.
create table problem_days (
    place_id uuid not null references places on delete cascade,
    day date not null,
    phrase_key text collate "C" not null,
    count integer not null,
    primary key (place_id, day, phrase_key)
) with (fillfactor = 85);

alter table place_days add column problem_count integer not null default 0;

-- How recent problems fared, once for each place and once for each owner. Waits for the first reply go in bands, each
-- a tenth wider than the last. Band -1 has no reply.
drop table outcomes;
create table outcomes (
    owner_id uuid not null references users on delete cascade,
    scope_id uuid not null,
    day date not null,
    band smallint not null,
    count integer not null,
    resolved_count integer not null,
    settled_count integer not null,
    wait_ms_sum bigint not null,
    primary key (owner_id, scope_id, day, band)
) with (fillfactor = 85);

-- The newest change whose tombstone is gone. Sync tokens of that epoch from before it have expired.
create table pruned_tombstones (epoch text primary key, changed bigint not null);
alter table deleted_feedback add column deleted_at timestamptz(3) not null default now();

alter table messages add column side text collate "C" not null default 'consumer', add column phrase_value integer;
update messages set side = 'business' from feedback where feedback.id = feedback_id and sender_id <> consumer_id;
alter table messages alter column side drop default;

drop index feedback_by_owner, feedback_by_owner_change, feedback_by_owner_filter, feedback_by_place_filter,
    deleted_feedback_by_owner;
alter table feedback
    drop constraint feedback_score_check,
    alter column score drop not null,
    alter column opinion_type drop not null,
    alter column recommend drop not null,
    alter column consumer_lat drop not null,
    alter column consumer_lng drop not null,
    alter column needs_reply drop expression,
    alter column unread_by_owner drop expression,
    add column kind text collate "C" not null default 'rating',
    add column spot_kind text,
    add column spot_label text,
    -- The phrasebook's problems that the consumer has sent, each once.
    add column problem_keys text[] not null default '{}',
    add column latest_problem text,
    add column holds_urgent boolean not null default false,
    add column seen_at timestamptz(3),
    add column moved_at timestamptz(3),
    -- How long the first reply to a problem took.
    add column problem_wait_ms bigint,
    add column taken_by uuid,
    add column handled_at timestamptz(3),
    add column lines jsonb not null default '[]',
    -- A given reward or a reopening that the consumer has not seen.
    add column consumer_has_news boolean not null default false,
    -- These three are copies, so that what needs a reply or counts in an average follows from the row alone.
    add column blocked_by_consumer boolean not null default false,
    add column blocked_by_owner boolean not null default false,
    add column consumer_suspended boolean not null default false,
    -- From here on, and needs_reply too: set by derive_feedback.
    add column day date,
    add column is_problem boolean,
    add column urgent boolean,
    add column unread_by_consumer boolean,
    add column facets smallint;
alter table feedback alter column unread_by_owner set default true;
`;

const OLDER_ROWS = `
update feedback set blocked_by_consumer = by_consumer, blocked_by_owner = by_owner, needs_reply = false
from blocks
where blocks.consumer_id = feedback.consumer_id and blocks.place_id = feedback.place_id and (by_consumer or by_owner);

update feedback set consumer_suspended = true, needs_reply = false
from users where users.id = consumer_id and suspended;

-- A thank-you starts no wait.
update feedback set (unanswered_since, needs_reply) = (
    select min(sent_at), min(sent_at) is not null from messages
    where feedback_id = feedback.id and side = 'consumer' and sent_at >= unanswered_since
        and phrase_key is distinct from 'guest.thanks'
)
where needs_reply and (first_reply_at is not null or opinion_type = 'praise')
    and id in (select feedback_id from messages where phrase_key = 'guest.thanks');

-- Praise without messages that was resolved and reopened: nobody knows by whom, so nobody is said to wait.
update feedback set unanswered_since = null
where opinion_type = 'praise' and state = 'in_conversation' and message_count = 0;

update feedback set problem_keys = keys, latest_problem = latest, holds_urgent = 'problem.unsafe' = any (keys)
from (
    select id, array_agg(distinct key) as keys,
        (array_agg(key order by seq desc, key = 'problem.unsafe' desc, position))[1] as latest
    from (
        select id, key, 0 as seq, position
        from feedback, jsonb_array_elements_text(phrase_keys) with ordinality as phrases (key, position)
        where phrase_keys <> '[]'
        union all select feedback_id, phrase_key, seq, 0 from messages where side = 'consumer'
    ) phrases
    where key like 'problem.%' group by id
) problems
where problems.id = feedback.id;

-- Writing the table anew is several times quicker than updating each row, but can read no other table except through
-- a function.
create function zone_of(place uuid) returns text language plpgsql stable as $$
begin
    return (select time_zone from places where id = place);
end $$;

alter table feedback
    alter column day type date using (rated_at at time zone zone_of(place_id))::date,
    alter column moved_at type timestamptz(3) using case when message_count = 0 then created_at else updated_at end,
    alter column seen_at type timestamptz(3) using coalesce(
        first_reply_at, case when state = 'seen' or owner_read_seq > 0 then updated_at end
    ),
    alter column last_message type jsonb using last_message || jsonb_build_object(
        'side', case last_message ->> 'senderId' when consumer_id::text then 'consumer' else 'business' end,
        'phraseValue', null
    ),
    alter column is_problem type boolean using ${IS_PROBLEM},
    alter column problem_wait_ms type bigint using case when ${IS_PROBLEM} and first_reply_at is not null
        then greatest(extract(epoch from first_reply_at - created_at) * 1000, 0) end,
    alter column urgent type boolean using holds_urgent and state <> 'resolved',
    alter column unread_by_consumer type boolean using consumer_unread_count > 0,
    alter column facets type smallint using score
        + 6 * array_position('{praise, suggestion, criticism, complaint}', opinion_type)
        + 30 * (array_position('{new, seen, in_conversation, resolved}', state) - 1)
        + 120 * needs_reply::integer + 240 * unread_by_owner::integer,
    alter column day set not null,
    alter column moved_at set not null,
    alter column is_problem set not null,
    alter column urgent set not null,
    alter column unread_by_consumer set not null,
    alter column facets set not null;

drop function zone_of;

-- What devices have cached lacks the new fields, so they must fetch it again.
update sync_epoch set epoch = left(gen_random_uuid()::text, 8);
`;

// A member reads some of an owner's places. With the place in the owner's indexes, that needs no index of its own.
const INDEXES = `
create index feedback_by_owner on feedback (owner_id, created_at, id) include (place_id);
create index feedback_by_owner_change on feedback (owner_id, changed, id) include (place_id);
create index deleted_feedback_by_owner on deleted_feedback (owner_id, changed, id) include (place_id);
create index feedback_by_owner_filter on feedback (owner_id, facets, created_at, id) include (place_id);
create index feedback_by_place_filter on feedback (place_id, facets, created_at, id);
create index feedback_waiting on feedback (owner_id, urgent, unanswered_since, id) include (place_id) where needs_reply;
create index feedback_by_taker on feedback (taken_by, place_id) where taken_by is not null;
`;

const TALLIES = `
update places set rating_count = rating_count - gone.count, score_sum = score_sum - gone.scores,
    recommend_count = recommend_count - gone.recommends
from (
    select place_id, count(*), sum(score) as scores, count(*) filter (where recommend) as recommends
    from feedback where consumer_suspended group by 1
) gone
where id = place_id;

update place_days tally set count = tally.count - gone.count, score_sum = score_sum - scores,
    recommend_count = recommend_count - recommends, complaint_count = complaint_count - complaints
from (
    select place_id, day, count(*), sum(score) as scores, count(*) filter (where recommend) as recommends,
        count(*) filter (where opinion_type = 'complaint') as complaints
    from feedback where consumer_suspended group by 1, 2
) gone
where (tally.place_id, tally.day) = (gone.place_id, gone.day);

update question_days tally set count = tally.count - gone.count
from (
    select key::uuid as question_id, day, count(*), case jsonb_typeof(value) when 'number' then value::integer
        when 'boolean' then value::boolean::integer else 0 end as answer
    from feedback, jsonb_each(answers) where consumer_suspended group by 1, 2, 4
) gone
where (tally.question_id, tally.day, tally.answer) = (gone.question_id, gone.day, gone.answer);

delete from text_answers where feedback_id in (select id from feedback where consumer_suspended);

update place_days tally set problem_count = problems.count
from (select place_id, day, count(*) from feedback where is_problem and not consumer_suspended group by 1, 2) problems
where (tally.place_id, tally.day) = (problems.place_id, problems.day);

insert into problem_days
select place_id, day, key, count(*) from feedback, unnest(problem_keys) key where not consumer_suspended group by 1, 2, 3;

insert into outcomes
select owner_id, scope_id, day,
    case when problem_wait_ms is null then -1 else floor(ln(greatest(problem_wait_ms, 1)::float8) / ln(1.1::float8)) end,
    count(*), count(*) filter (where state = 'resolved'), count(*) filter (where state = 'resolved'),
    coalesce(sum(problem_wait_ms), 0)
from feedback, unnest(array[place_id, owner_id]) scope_id
where is_problem and not consumer_suspended and (problem_wait_ms is not null or state = 'resolved')
    and day > current_date - 33
group by 1, 2, 3, 4;
`;

export default TABLES + OLDER_ROWS + INDEXES + TALLIES;
