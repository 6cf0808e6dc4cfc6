import { isolate } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { expect, test } from 'vitest';

import { MADRID, makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useWorker } from './useWorker';

const rig = useWorker();
const PRAISE = { score: 5, opinionType: 'praise' } as const;

test('one mail after a minute, in their language and without the text; no more until they have read', async () => {
    const { server } = rig;
    const { owner, consumer, place, feedback } = await makeThread(server);
    await server.ok(consumer, 'changeMe', { body: { language: 'ja' } });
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
    const owner = await makeUser(server, 'business');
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
    const { owner } = await makeThread(rig.server);
    await rig.pass(30);
    await rig.server.ok(owner, 'changeMe', { body: { notifyByMail: false } });
    await rig.pass(3600);
    expect(rig.mailTo(owner)).toEqual([]);
});

test.each([
    [{ code: 'ECONNECTION' }, 1],
    [{ code: 'EENVELOPE', responseCode: 451 }, 1],
    [{ code: 'EENVELOPE', responseCode: 550 }, 0]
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
