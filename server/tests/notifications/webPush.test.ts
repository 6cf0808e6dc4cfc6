import { expect, test, vi } from 'vitest';

import { pushKeys } from '../../src/notifications/push/keys';
import { makePlace, makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useWorker } from './useWorker';

const rig = useWorker();
const attemptsAt = (token: string) => rig.mocks.attempts.filter((attempt) => attempt.token === token).length;

test('processes that need the keys at the same moment agree on one pair', async () => {
    const pairs = await Promise.all([1, 2, 3].map(() => pushKeys(rig.server.db)));
    expect(new Set(pairs.map(({ privateKey }) => privateKey)).size).toBe(1);
    expect(await rig.server.ok(null, 'getPushKey')).toEqual({ publicKey: pairs[0].publicKey });
});

test("a guest's browser gets the reply's alert, signed and encrypted, without its words", async () => {
    const { server } = rig;
    const { owner, place } = await makeThread(server);
    const session = await server.ok(null, 'startGuest', { body: { language: 'de' } });
    const guest = { ...session.user, ...session };
    const { feedback } = await rate(server, guest, place);
    await rig.addBrowser(guest, 'https://web.push.apple.com');
    await (await connectAs(server, owner)).say(feedback.id, 'A secret');
    await rig.pass();

    const { publicKey } = await server.ok(null, 'getPushKey');
    const pushes = rig.webPushesTo(guest);
    expect(pushes).toMatchObject([
        { title: place.name, language: 'de', badge: 1, publicKey, path: `/place/${place.id}?thread=${feedback.id}` }
    ]);
    expect(pushes[0].headers).not.toHaveProperty('topic');
    expect(JSON.stringify(pushes)).not.toContain('secret');
});

test.each([
    ['https://updates.push.services.mozilla.com/wpush/v2/a', 204],
    ['https://wns2-par02p.notify.windows.com/w/?token=a%2Bb', 204],
    ['https://jmt17.google.com/fcm/send/a:b', 204],
    ['http://fcm.googleapis.com/fcm/send/a', 400],
    ['https://fcm.googleapis.com:8443/a', 400],
    ['https://fcm.googleapis.com.example.com/a', 400],
    ['https://fcm.googleapis.com@example.com/a', 400],
    ['https://example.com/.push.apple.com/', 400],
    ['https://example.com\\.push.apple.com/', 400],
    ['https://otherpush.apple.com/a', 400],
    ['https://storage.googleapis.com/a', 400],
    [`https://fcm.googleapis.com/${'a'.repeat(2048)}`, 400]
])('the endpoint %s gives %d', async (endpoint, status) => {
    const body = { ...rig.mocks.subscribe(), endpoint };
    expect((await rig.server.call(await makeUser(rig.server, 'consumer'), 'setWebPush', { body })).status).toBe(status);
});

test('a key that nothing can be encrypted for is refused', async () => {
    const { endpoint, keys } = rig.mocks.subscribe();
    const body = { endpoint, keys: { ...keys, p256dh: 'B'.repeat(87) } };
    const { error } = await rig.server.call(await makeUser(rig.server, 'consumer'), 'setWebPush', { body });
    expect(error).toMatchObject({ code: 'invalid', field: 'keys.p256dh' });
});

test.each([
    [404, 'none', 1],
    [410, 'none', 1],
    [307, 'failing', 1],
    [403, 'failing', 1],
    [429, 'working', 2],
    [500, 'working', 2]
])('after a %d, mail steps in within seconds, and the device is %s', async (status, state, attempts) => {
    const { owner } = await makeThread(rig.server);
    const endpoint = await rig.addBrowser(owner);
    rig.mocks.refuse(endpoint, { status, reason: '', retryAfter: '30' });
    await rig.pass(5);
    expect(rig.mailTo(owner)).toHaveLength(1);
    await rig.pass(30);
    expect([attemptsAt(endpoint), await rig.server.ok(owner, 'getDevice')]).toEqual([attempts, { status: state }]);
    expect(rig.mocks.attempts.filter(({ token }) => token.endsWith('/moved'))).toEqual([]);
});

test('a test says how the push service answered, and a failing device stays so when it registers again', async () => {
    const { server } = rig;
    const user = await makeUser(server, 'business');
    expect(await server.ok(user, 'testDevice')).toEqual({ status: 'none' });
    const body = rig.mocks.subscribe();
    await server.ok(user, 'setWebPush', { body });
    rig.mocks.refuse(body.endpoint, { status: 403, reason: '' });
    expect(await server.ok(user, 'testDevice')).toEqual({ status: 'failing' });
    await server.ok(user, 'setWebPush', { body });
    expect(await server.ok(user, 'getDevice')).toEqual({ status: 'failing' });
    expect(await server.ok(user, 'testDevice')).toEqual({ status: 'working' });
    expect(rig.webPushesTo(user)).toMatchObject([{ body: 'Notifications work on this device.' }]);
});

test('the longest name and label stay under 2 KB', async () => {
    const { server } = rig;
    const stacked = (count: number) => `語${'\u20d0'.repeat(15)}`.repeat(count);
    const owner = await makeUser(server, 'business', { language: 'ta' });
    const place = await makePlace(server, owner, { name: stacked(120) });
    const spots = await server.ok(owner, 'createSpots', {
        params: place,
        body: { kind: 'area', labels: [stacked(20)] }
    });
    await rig.addBrowser(owner);
    await rate(server, await makeUser(server, 'consumer'), place, { spotCode: spots.items[0].code });
    await rig.pass();
    expect(rig.webPushesTo(owner)[0].bytes).toBeLessThan(2048);
});

test('a push service that does not answer holds up no later alert', async () => {
    const { server } = rig;
    const slow = await makeThread(server);
    const token = await rig.addPhone(slow.owner);
    rig.mocks.refuse(token, { status: 0, reason: '' });
    const worker = rig.anotherWorker();
    worker.start();
    await vi.waitFor(() => expect(attemptsAt(token)).toBe(1), 8000);

    await rig.addBrowser(slow.owner);
    await rate(server, await makeUser(server, 'consumer'), slow.place);
    await vi.waitFor(() => expect(rig.webPushesTo(slow.owner)).toHaveLength(1), 8000);
    rig.mocks.dropConnections();
    await worker.stop();
});
