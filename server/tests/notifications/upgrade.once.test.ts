import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { embeddedEngine, startPglite } from '../../src/database/embedded';
import { migrations } from '../../src/database/migrations';
import { databaseOn } from '../../src/database/open';
import { startPushMocks } from '../support/pushMocks';
import { startServer } from '../support/server';
import { age, settle } from './clock';

import type { Mail } from '../../src/notifications/mailer';

test('all that release 0.2.0 had queued is sent after the upgrade', async () => {
    const pglite = await startPglite();
    await pglite.exec('create table kysely_migration (name varchar(255) primary key, timestamp varchar(255) not null)');
    for (const [name, text] of Object.entries(migrations).filter(([name]) => name < '017')) {
        await pglite.exec(`${text}; insert into kysely_migration values ('${name}', '')`);
    }
    const [owner, guest, place, session] = Array.from({ length: 4 }, () => randomUUID());
    const [noticed, pushed, pending, mailed, waiting] = [1, 2, 3, 4, 5].map((n) => `${n}${randomUUID().slice(1)}`);
    await pglite.exec(`
        insert into users (id, email, display_name, role, language) values
            ('${owner}', 'owner@example.com', 'Sample', 'business', 'en'),
            ('${guest}', 'guest@example.com', 'Sample', 'consumer', 'en'),
            (default, 'operator@example.com', 'Sample', 'operator', 'en');
        insert into sessions (id, user_id) values ('${session}', '${owner}');
        insert into session_tokens values ('token', 'refresh', '${session}', 0);
        insert into devices values ('phone', 'ios', '${session}', '${owner}');
        insert into places (id, owner_id, name, kind, address, search_text, lat, lng, geohash, time_zone)
        values ('${place}', '${owner}', 'Sample Café', 'business', '', '', 0, 0, 's000000', 'UTC');
        insert into feedback (id, client_id, place_id, owner_id, consumer_id, score, opinion_type, recommend, consumer_lat, consumer_lng)
        select id, id, '${place}', '${owner}', '${guest}', case id when '${waiting}' then 1 else 4 end, 'suggestion', true, 0, 0
        from unnest('{${[noticed, pushed, pending, mailed, waiting]}}'::uuid[]) as id;

        insert into notices (recipient_id, kind, feedback_id) values ('${owner}', 'feedback', '${noticed}');
        insert into notices (recipient_id, kind, place_id) select id, 'place_waiting', '${place}' from users where role = 'operator';
        insert into deliveries (channel, recipient_id, kind, subject_ids, settled_tokens) values
            ('push', '${owner}', 'feedback', '{${pushed}}', '{}'),
            ('push', '${owner}', 'feedback', '{${mailed}}', '{phone}'),
            ('mail', '${owner}', 'unread', '{${mailed}}', '{}');
        insert into pending_mail values ('${pending}', '${owner}', false, now() + interval '1 minute');
    `);

    const mocks = await startPushMocks();
    const server = await startServer(
        { ...mocks.env, DATABASE_URL: undefined },
        { db: await databaseOn(embeddedEngine(pglite)) }
    );
    const mails: Mail[] = [];
    server.services.mailer.send = async (mail) => void mails.push(mail);
    for (const seconds of [1, 60, 15 * 60]) {
        await age(server.db, seconds);
        await settle(server.services.jobs);
    }
    await server.close();
    await mocks.close();

    expect(mocks.pushes.map(({ data }) => data.feedbackId).sort()).toEqual([noticed, pushed, waiting]);
    const threads = mails.flatMap(({ text }) => /\/thread\/(\S+)/.exec(text)?.[1] ?? []);
    expect(threads).toEqual([mailed, pending, waiting]);
    expect(mails.filter(({ to }) => to === 'operator@example.com')).toHaveLength(1);
});
