import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { embeddedEngine, startPglite } from '../../src/database/embedded';
import { migrate, runMigrations } from '../../src/database/migrate';
import { migrations } from '../../src/database/migrations';
import { connect } from '../../src/database/open';
import { openPostgres } from '../../src/database/postgres';
import { createPostgresDatabase, onPostgres } from '../support/databases';

// Every mix of what release 0.2.0 could store, with its own tallies.
const OLDER_DATA = `
    insert into users (id, email, display_name, role, language, suspended)
    select md5('user' || n)::uuid, n || '@example.com', 'Sample', case n when 0 then 'business' else 'consumer' end, 'en', n = 1
    from generate_series(0, 6) n;
    insert into places (id, owner_id, name, kind, address, lat, lng, geohash, time_zone, status)
    values (md5('place')::uuid, md5('user0')::uuid, 'Sample', 'business', 'Sample', 0, 0, 's0', 'Asia/Tokyo', 'active');
    insert into questions (id, place_id, "order", text, type, language)
    select md5(type)::uuid, md5('place')::uuid, 0, 'Sample', type, 'en' from unnest('{stars, yesno, text}'::text[]) type;
    insert into blocks values (md5('user2')::uuid, md5('place')::uuid, false, true);

    insert into feedback (
        id, client_id, place_id, owner_id, consumer_id, score, opinion_type, state, recommend, consumer_lat, consumer_lng,
        phrase_keys, answers, message_count, owner_unread_count, consumer_unread_count, first_reply_at, unanswered_since,
        rated_at, created_at
    )
    select md5('feedback' || n)::uuid, n, md5('place')::uuid, md5('user0')::uuid, md5('user' || 1 + n % 6)::uuid, 1 + n % 5,
        ('{praise, suggestion, criticism, complaint}'::text[])[1 + n / 3 % 4], state, n % 2 = 0, 0, 0,
        ('["problem.cold", "problem.unsafe", "compliment.fast"]'::jsonb - n % 3 - n % 7 - n % 2 - n % 11),
        jsonb_build_object(md5('stars')::uuid, 1 + n % 5, md5('yesno')::uuid, n % 2 = 0, md5('text')::uuid, 'Sample'),
        2 * has_chat::integer, has_chat::integer * (n % 2), has_chat::integer * (n % 3 / 2),
        case when has_chat then moment + n * interval '1 second' end,
        case when has_chat then moment + interval '1 hour' else moment end, moment, moment
    from generate_series(1, 240) n, lateral (
        select ('{new, seen, in_conversation, resolved}'::text[])[1 + n / 7 % 4] as state, n / 7 % 4 >= 2 as has_chat,
            now() - n * interval '5 hours' as moment
    ) drawn;
    insert into messages (client_id, feedback_id, seq, sender_id, text, language, phrase_key, sent_at)
    select seq, id, seq, case seq when 1 then owner_id else consumer_id end, 'Sample', 'en',
        case when seq = 2 and score = 5 then 'guest.thanks' end, case seq when 1 then first_reply_at else unanswered_since end
    from feedback, generate_series(1, message_count) seq;
    select recount_place(id) from places;
`;

const DERIVED = sql`
    select id, day, is_problem, urgent, needs_reply, unread_by_consumer, facets from feedback order by id`;
const TALLIES = ['place_days', 'problem_days', 'question_days', 'outcomes']
    .map((table) => `select to_jsonb(t) as row from ${table} t where count > 0`)
    .concat('select to_jsonb(t) from text_answers t', 'select to_jsonb(t) from places t')
    .join(' union all ');

it("gives older feedback the terms and tallies that today's rules give it", async () => {
    const engine = onPostgres
        ? openPostgres(await createPostgresDatabase('template0'), 1)
        : embeddedEngine(await startPglite());
    const db = connect(engine);
    onTestFinished(() => db.destroy());
    await runMigrations(db, Object.keys(migrations).slice(0, 16));
    await sql.raw(OLDER_DATA).execute(db);
    await db.transaction().execute(migrate);

    const state = async () => [
        (await DERIVED.execute(db)).rows,
        (await sql.raw(`${TALLIES} order by 1`).execute(db)).rows
    ];
    const migrated = await state();
    await sql`update feedback set day = null`.execute(db);
    await sql`select recount_place(id) from places`.execute(db);
    expect(migrated).toEqual(await state());

    const { rows } = await sql`
        select count(*) filter (where urgent) > 0 as some_urgent, count(*) filter (where needs_reply) > 0 as some_wait,
            count(*) filter (where needs_reply and (score = 5 and message_count > 0 or blocked_by_owner or consumer_suspended)) as wrongly_wait,
            count(*) filter (where blocked_by_owner) as blocked, (select rating_count from places) as counted,
            (select bool_and((side = 'business') = (seq = 1)) from messages) as know_sides
        from feedback
    `.execute(db);
    expect(rows).toEqual([
        { someUrgent: true, someWait: true, wronglyWait: 0, blocked: 40, counted: 200, knowSides: true }
    ]);
});
