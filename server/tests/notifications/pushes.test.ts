import { alertLines } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { expect, test } from 'vitest';

import { startSession } from '../../src/accounts/sessions';
import { MOST_ATTEMPTS } from '../../src/jobs/leasing';
import { PUSHES_PER_PERSON } from '../../src/notifications/planning';
import { makeOffer, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { settle } from './clock';
import { useWorker } from './useWorker';

const rig = useWorker();
const attemptsAt = (token: string) => rig.mocks.attempts.filter((attempt) => attempt.token === token).length;

test("new feedback names the place in the owner's language, counts the unread, and carries no text", async () => {
    const { server } = rig;
    const owner = await makeUser(server, 'business', { language: 'ar' });
    const place = await makePlace(server, owner);
    const token = await rig.addPhone(owner, 'android');
    const guests = await Promise.all([1, 2, 3].map(() => makeUser(server, 'consumer')));
    const rated = await Promise.all(guests.map((guest) => rate(server, guest, place, { text: 'A secret' })));
    await server.ok(owner, 'openFeedback', { params: rated[0].feedback });
    await rig.pass(60);

    const pushes = rig.pushesTo(owner);
    const phrasebook = await loadPhrasebook('ar');
    const body = alertLines('feedback', rated[0].feedback, { phrasebook, language: 'ar', side: 'business' }).join('\n');
    expect(body).toContain(phrasebook['notice.feedback']);
    expect(pushes).toMatchObject(rated.map(() => ({ token, title: place.name, body, badge: 2 })));
    expect(pushes.map(({ data }) => data.feedbackId).sort()).toEqual(rated.map(({ feedback }) => feedback.id).sort());
    expect(JSON.stringify(pushes)).not.toContain('secret');
    expect(rig.mailTo(owner)).toEqual([]);
});

test('a message sent twice, a reward and a resolution each give the other party one push', async () => {
    const { server } = rig;
    const { owner, consumer, place, feedback, params } = await makeThread(server);
    await rig.pass();
    await Promise.all([rig.addPhone(owner), rig.addPhone(consumer)]);
    const socket = await connectAs(server, owner);
    for (let times = 0; times < 2; times++) await socket.say(feedback.id, 'Sorry', { clientId: 'same' });
    const offer = await makeOffer(server, place, { auto: false });
    await server.ok(owner, 'grantReward', { params, body: { offerId: offer.id } });
    await server.ok(consumer, 'resolveFeedback', { params });
    await rig.pass();

    const bodies = rig.pushesTo(consumer).map(({ body, badge }) => [body, badge]);
    expect(bodies.sort()).toEqual([
        ['You have a new message.', 1],
        ['You have received a reward.', 1]
    ]);
    expect(rig.pushesTo(owner)).toMatchObject([{ body: '2 stars\nThe guest marked it as resolved.' }]);
});

test('reopening tells the other party, once', async () => {
    const { server } = rig;
    const { owner, consumer, params } = await makeThread(server);
    await Promise.all([rig.addPhone(owner), rig.addPhone(consumer)]);
    const reopened = (user) => rig.pushesTo(user).filter(({ body }) => body.endsWith('The conversation was reopened.'));
    for (const [user, counts] of [
        [owner, [0, 1]],
        [consumer, [1, 1]]
    ] as const) {
        await server.ok(consumer, 'resolveFeedback', { params });
        for (let times = 0; times < 2; times++) await server.ok(user, 'reopenFeedback', { params });
        await rig.pass();
        expect([reopened(owner).length, reopened(consumer).length]).toEqual(counts);
    }
});

test.each(['pushes off', 'signed out', 'feedback deleted'])('%s: no push', async (why) => {
    const { server } = rig;
    const { owner, consumer, params } = await makeThread(server);
    await rig.addPhone(owner);
    if (why === 'pushes off') await server.ok(owner, 'changeMe', { body: { notifyByPush: false } });
    if (why === 'signed out') await server.ok(owner, 'signOut');
    if (why === 'feedback deleted') await server.ok(consumer, 'deleteFeedback', { params });
    await rig.pass(60);
    expect(rig.pushesTo(owner)).toEqual([]);
    expect(rig.mailTo(owner)).toHaveLength(why === 'feedback deleted' ? 0 : 1);
});

test('a retry waits for Retry-After, and goes only to the phone that missed it', async () => {
    const { owner } = await makeThread(rig.server, { score: 5, opinionType: 'praise' });
    const busy = await rig.addPhone(owner);
    const fine = await rig.addPhone(await startSession(rig.server.db, owner.id), 'android');
    rig.mocks.refuse(busy, { status: 429, reason: 'TooManyRequests', retryAfter: '300' });
    await rig.pass(200);
    expect(rig.pushesTo(owner).map(({ token }) => token)).toEqual([fine]);
    await rig.pass(100);
    expect(rig.pushesTo(owner).map(({ token }) => token)).toEqual([fine, busy]);
    expect(rig.mailTo(owner)).toEqual([]);
});

test('while the service is down, mail steps in, and the push is given up in the end', async () => {
    const { owner } = await makeThread(rig.server, { score: 5, opinionType: 'praise' });
    const token = await rig.addPhone(owner);
    rig.mocks.refuse(token, ...Array(50).fill({ status: 503, reason: 'ServiceUnavailable' }));
    await rig.pass(60);
    expect(rig.mailTo(owner)).toHaveLength(1);
    for (let turn = 0; turn < MOST_ATTEMPTS + 2; turn++) await rig.pass(7200);
    expect(attemptsAt(token)).toBe(MOST_ATTEMPTS);
    expect(await rig.server.db.selectFrom('jobs').selectAll().where('name', '=', 'push').execute()).toEqual([]);
});

test('a dead token is dropped, and mail is sent instead', async () => {
    const { owner } = await makeThread(rig.server);
    const token = await rig.addPhone(owner, 'android');
    rig.mocks.refuse(token, { status: 404, reason: 'UNREGISTERED' });
    await rig.pass(60);
    expect(await rig.server.db.selectFrom('devices').selectAll().where('token', '=', token).execute()).toEqual([]);
    expect([attemptsAt(token), rig.mailTo(owner).length]).toEqual([1, 1]);
});

test('the longest place name still fits a payload', async () => {
    const owner = await makeUser(rig.server, 'business');
    const place = await makePlace(rig.server, owner, { name: `語${'\u20d0'.repeat(15)}`.repeat(120) });
    await rig.addPhone(owner);
    await rate(rig.server, await makeUser(rig.server, 'consumer'), place);
    await rig.pass();
    expect(Buffer.byteLength(JSON.stringify(rig.pushesTo(owner)[0].raw))).toBeLessThan(4096);
});

test('two workers send each push once and one mail between them, and a flood is cut short', async () => {
    const { server } = rig;
    const owner = await makeUser(server, 'business');
    const place = await makePlace(server, owner);
    await rig.addPhone(owner);
    for (let count = 0; count < PUSHES_PER_PERSON + 5; count++) {
        await rate(server, await makeUser(server, 'consumer'), place, { score: 5, opinionType: 'praise' });
    }
    await server.services.jobs.runOnce();
    expect(rig.pushesTo(owner)).toHaveLength(PUSHES_PER_PERSON);

    const other = rig.anotherWorker();
    for (let count = 0; count < 20; count++) {
        await rate(server, await makeUser(server, 'consumer'), place, { score: 5, opinionType: 'praise' });
        await Promise.all([server.services.jobs.runOnce(), other.runOnce()]);
    }
    await Promise.all([rig.pass(60), settle(other), settle(other)]);
    await other.stop();
    await rig.pass();
    const pushed = rig.pushesTo(owner).map(({ data }) => data.feedbackId);
    expect([pushed.length, new Set(pushed).size]).toEqual([PUSHES_PER_PERSON + 20, PUSHES_PER_PERSON + 20]);
    expect(rig.mailTo(owner)).toHaveLength(1);
});
