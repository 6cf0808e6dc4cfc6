import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { outcome } from '../support/checks';
import { MADRID, makeThread, ratingOf } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const lines: string[] = [];
const server = useServer({ LOG_LEVEL: 'debug' }, { logStream: { write: (line) => void lines.push(line) } });

it('holds no text, token, address or position, even at its most talkative and when things fail', async () => {
    const text = 'a confidential word\n    at the table';
    const { owner, consumer, place, params } = await makeThread(server, { text });
    const socket = await connectAs(server, consumer);
    await server.ok(consumer, 'findPlaces', { query: MADRID });
    await server.call(null, 'signIn', {
        body: `{"email": ${consumer.email}`,
        headers: { 'content-type': 'application/json' }
    });
    for (const path of ['/link', '/api/v1/nothing', '/%'])
        await fetch(`${server.url}${path}?token=${consumer.refreshToken}`);

    vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error(`No such mailbox: ${consumer.email}`));
    await server.call(null, 'requestLink', { body: consumer });
    server.services.log.error(new Error(text));
    server.services.log.error({ err: new Error(text) });

    // The first error quotes the whole row in its detail, and the second the text in its message.
    await server.ok(consumer, 'deleteFeedback', { params });
    await sql`alter table feedback add constraint broken check (score = 5)`.execute(server.db);
    await sql`alter table messages add check (text::integer > 0)`.execute(server.db);
    const failed = await server.call(consumer, 'submitFeedback', { body: ratingOf(place, { text }) });
    const { feedback } = await server.ok(consumer, 'submitFeedback', { body: ratingOf(place, { score: 5 }) });
    const refused = await socket.ask('message:send', { feedbackId: feedback.id, clientId: 'one', text });
    expect([outcome(failed), refused.data.code]).toEqual(['500 internal', 'internal']);

    const log = lines.join('') + JSON.stringify([failed.body, refused]);
    expect(log).toContain('23514 broken');
    const secrets = ['confidential', 'the table', String(MADRID.lat), '@example.com', consumer.refreshToken];
    for (const secret of [...secrets, consumer.sessionToken, owner.sessionToken]) expect(log).not.toContain(secret);
});
