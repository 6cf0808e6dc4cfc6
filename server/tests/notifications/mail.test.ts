import { isolate } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { expect, test } from 'vitest';

import { sendNotice } from '../../src/notifications/announce';
import { MADRID, makeOffer, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useWorker } from './useWorker';

const rig = useWorker();
const PRAISE = { score: 5, opinionType: 'praise' } as const;

test('one mail after a minute, in their language and without the text; no more until they have read', async () => {
    const { server } = rig;
    const { owner, consumer, place, feedback } = await makeThread(server);
    await server.ok(consumer, 'changeMe', { body: { language: 'ja' } });
    await rig.confirm(consumer);
    const [manager, guest] = await Promise.all([connectAs(server, owner), connectAs(server, consumer)]);
    await manager.say(feedback.id, 'A secret');
    await rig.pass(30);
    expect(rig.mailTo(consumer)).toEqual([]);
    await rig.pass(30);

    const phrases = await loadPhrasebook('ja');
    const [mail] = rig.mailTo(consumer);
    expect(mail.subject).toBe(phrases['mail.unreadSubject'].replace('{{place}}', isolate(place.name)));
    expect(mail.text).toContain(phrases['notice.message']);
    expect(mail.text).toContain(`${server.url}/thread/${feedback.id}\n`);
    expect(mail.text).not.toContain('secret');

    const second = await manager.say(feedback.id, 'Hello?');
    await rig.pass(600);
    expect(rig.mailTo(consumer)).toHaveLength(1);
    await guest.ask('message:read', { feedbackId: feedback.id, upTo: second.id });
    await manager.say(feedback.id, 'One more thing');
    await rig.pass(60);
    expect(rig.mailTo(consumer)).toHaveLength(2);
});

test("a guest's message in a thread that was mailed but never opened sends no second mail", async () => {
    const { owner, consumer, feedback } = await makeThread(rig.server, PRAISE);
    await rig.pass(60);
    await (await connectAs(rig.server, consumer)).say(feedback.id, 'Also');
    await rig.pass(60);
    expect(rig.mailTo(owner)).toHaveLength(1);
});

test.each(['before', 'after'])('nothing is mailed about what was opened %s the worker saw it', async (when) => {
    const { owner, params } = await makeThread(rig.server, PRAISE);
    if (when === 'after') await rig.pass(10);
    await rig.server.ok(owner, 'openFeedback', { params });
    await rig.pass(60);
    expect(rig.mailTo(owner)).toEqual([]);
    expect(
        await rig.server.db.selectFrom('pendingMail').selectAll().where('feedbackId', '=', params.id).execute()
    ).toEqual([]);
});

test("a manager's threads share one mail, which lists ten and points to the Inbox", async () => {
    const { server } = rig;
    const owner = await makeUser(server, 'business', { emailVerified: true });
    const places = [await makePlace(server, owner), await makePlace(server, owner, { name: 'Sample $& Bar' })];
    for (let count = 0; count < 14; count++) {
        await rate(server, await makeUser(server, 'consumer'), places[count % 2], PRAISE);
        if (count === 3) await rig.pass(30);
    }
    await rig.pass(30);
    await rig.pass(120);
    const [mail, ...others] = rig.mailTo(owner);
    expect(others).toEqual([]);
    expect(mail.subject).toBe('Unread feedback and messages');
    expect(mail.text.match(/\/thread\//g)).toHaveLength(10);
    expect(mail.text).toContain(`${server.url}/inbox`);
    expect(mail.text).toContain('Sample $& Bar');
});

test('turning mail off stops what was already waiting', async () => {
    const { owner } = await makeThread(rig.server, PRAISE);
    await rig.pass(30);
    await rig.server.ok(owner, 'changeMe', { body: { notifyByMail: false } });
    await rig.pass(3600);
    expect(rig.mailTo(owner)).toEqual([]);
});

test.each([
    [{ code: 'ECONNECTION' }, 1],
    [{ code: 'EENVELOPE', command: 'RCPT TO', responseCode: 451 }, 1],
    [{ code: 'EENVELOPE', command: 'MAIL FROM', responseCode: 530 }, 1],
    [{ code: 'EENVELOPE', command: 'RCPT TO', responseCode: 530 }, 1],
    [{ code: 'EMESSAGE', command: 'DATA', responseCode: 554 }, 1],
    [{ code: 'EENVELOPE', command: 'RCPT TO', responseCode: 550 }, 0]
])('after %j, %d mail arrives', async (failure, count) => {
    const { owner } = await makeThread(rig.server, PRAISE);
    rig.mailFailures.push(failure);
    await rig.pass(60);
    expect(rig.mailFailures).toEqual([]);
    await rig.pass(60);
    expect(rig.mailTo(owner)).toHaveLength(count);
});

test('the operator hears of a waiting place, unless it has been reviewed', async () => {
    const { server } = rig;
    const [operator, owner] = [await makeUser(server, 'operator'), await makeUser(server, 'business')];
    const create = (name: string) =>
        server.ok(owner, 'createPlace', { body: { name, kind: 'business', address: 'Sample Street', ...MADRID } });
    await server.ok(operator, 'reviewPlace', { params: await create('Reviewed'), body: { status: 'active' } });
    await create('Sample $& Bar');
    await rig.pass();
    expect(rig.mailTo(operator)).toMatchObject([{ subject: `${isolate('Sample $& Bar')} is waiting for review` }]);
    expect(rig.mailTo(operator)[0].text).toContain(`${server.url}/operator/places`);
    expect(rig.mailTo(operator)[0].text).not.toContain('Reviewed');
});

test('places that follow the first share one mail to the operator, ten minutes later', async () => {
    const { server } = rig;
    const [operator, owner] = [await makeUser(server, 'operator'), await makeUser(server, 'business')];
    for (let count = 0; count < 6; count++) {
        const body = { name: `Sample ${count}`, kind: 'business', address: 'Sample Street', ...MADRID } as const;
        await server.ok(owner, 'createPlace', { body });
        await rig.pass(1);
    }
    expect(rig.mailTo(operator)).toHaveLength(1);
    await rig.pass(600);
    expect(rig.mailTo(operator)[1].text).toMatch(/Sample 5[^]*Sample 1/);
    await rig.pass(600);
    expect(rig.mailTo(operator)).toHaveLength(2);
});

test('a problem is mailed at once to whoever has no working push, with the place and the score', async () => {
    const { owner, place } = await makeThread(rig.server, { text: 'A secret' });
    await rig.confirm(owner);
    await rig.pass();
    expect(rig.mailTo(owner)).toMatchObject([{ subject: `${isolate(place.name)}: 2 stars – You have new feedback.` }]);
    expect(rig.mailTo(owner)[0].text).not.toContain('secret');
});

test('a problem under praise that was mailed and never opened is mailed too', async () => {
    const { owner, consumer, feedback } = await makeThread(rig.server, PRAISE);
    await rig.pass(60);
    await (await connectAs(rig.server, consumer)).say(feedback.id, 'Fire', { phraseKey: 'problem.fire' });
    await rig.pass();
    expect(rig.mailTo(owner)[1].subject).toBe('urgent – A guest has reported a problem.');
});

test('in a flood of problems, five are mailed at once and the rest a minute later', async () => {
    const { server } = rig;
    const owner = await makeUser(server, 'business');
    const place = await makePlace(server, owner);
    for (let count = 0; count < 9; count++) {
        await rate(server, await makeUser(server, 'consumer'), place);
        await rig.pass();
    }
    expect(rig.mailTo(owner)).toHaveLength(5);
    await rig.pass(60);
    expect(rig.mailTo(owner).map(({ text }) => text.match(/\/thread\//g)?.length)).toEqual([1, 1, 1, 1, 1, 4]);
});

test('an unconfirmed address is sent nothing that a user worded', async () => {
    const { server } = rig;
    const [owner, consumer] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
    const place = await makePlace(server, owner, { name: 'Worded name' });
    const spots = await server.ok(owner, 'createSpots', { params: place, body: { kind: 'area', labels: ['Worded'] } });
    const { feedback } = await rate(server, consumer, place, { spotCode: spots.items[0].code });
    await rig.pass();
    await (await connectAs(server, owner)).say(feedback.id, 'Worded reply');
    await sendNotice(server.db, owner.id, { kind: 'placeSuspended', placeId: place.id, reason: 'Worded' });
    await rig.pass(60);
    const mails = [...rig.mailTo(owner), ...rig.mailTo(consumer)];
    expect(mails).toHaveLength(3);
    expect(JSON.stringify(mails)).not.toContain('Worded');
});

test('a guest who has left is mailed of a reward', async () => {
    const { owner, consumer, place, params } = await makeThread(rig.server);
    const offer = await makeOffer(rig.server, place, { auto: false });
    await rig.server.ok(owner, 'grantReward', { params, body: { offerId: offer.id } });
    await rig.pass(60);
    expect(rig.mailTo(consumer)).toMatchObject([{ text: expect.stringContaining('You have received a reward.') }]);
});

test('feedback that is resolved while new is still mailed, and so is a wordless reopening', async () => {
    const { server } = rig;
    const { owner, consumer, params } = await makeThread(server);
    await server.ok(consumer, 'resolveFeedback', { params });
    await rig.pass(60);
    expect(rig.mailTo(owner)).toHaveLength(1);
    await server.ok(owner, 'openFeedback', { params });
    await server.ok(consumer, 'reopenFeedback', { params });
    await rig.pass();
    expect(rig.mailTo(owner)[1].subject).toContain('The conversation was reopened.');
});

test("a notice goes by push and by mail, the reason by mail only, and a suspended account's in any case", async () => {
    const { server } = rig;
    const owner = await makeUser(server, 'business', { emailVerified: true });
    const place = await makePlace(server, owner);
    await rig.addPhone(owner);
    await sendNotice(server.db, owner.id, { kind: 'placeSuspended', placeId: place.id, reason: 'Closed $& gone' });
    await rig.pass();
    const body = 'The operator has suspended your place.';
    expect(rig.pushesTo(owner)).toMatchObject([{ title: place.name, body, data: { placeId: place.id } }]);
    expect(rig.mailTo(owner)[0].text).toContain(`Reason: ${isolate('Closed $& gone')}`);

    const suspended = await makeUser(server, 'consumer', { notifyByMail: false });
    await server.db.updateTable('users').set({ suspended: true }).where('id', '=', suspended.id).execute();
    await sendNotice(server.db, suspended.id, { kind: 'flagSettled' });
    await sendNotice(server.db, suspended.id, { kind: 'accountSuspended', reason: 'Spam' });
    await rig.pass();
    expect(rig.mailTo(suspended)).toMatchObject([{ subject: 'The operator has suspended your account.' }]);
});
