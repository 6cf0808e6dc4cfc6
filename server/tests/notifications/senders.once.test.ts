import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createApnsSender } from '../../src/notifications/push/apns';
import { createFcmSender } from '../../src/notifications/push/fcm';
import { pushSettings } from '../../src/notifications/push/settings';
import { NO_ANSWER, startPushMocks } from '../support/pushMocks';

import type { PushSender } from '../../src/notifications/push/sender';
import type { PushMocks } from '../support/pushMocks';

const shown = { key: 'the-key', title: 'مقهى "Río"', body: 'News', badge: 3, data: { feedbackId: 'f', userId: 'u' } };
const push = { ...shown, language: 'ar', isProblem: false, path: '/' };
let mocks: PushMocks;
let senders: Record<string, PushSender>;

function sendersFor(env: object) {
    const { apns, fcm } = pushSettings.parse(env);
    return { ios: createApnsSender(apns!), android: createFcmSender(fcm!) };
}

beforeAll(async () => {
    mocks = await startPushMocks();
    senders = sendersFor(mocks.env);
});
afterAll(async () => {
    await Promise.all(Object.values(senders).map((sender) => sender.close()));
    await mocks.close();
});

describe.each(['ios', 'android'] as const)('%s', (platform) => {
    test('delivers the title, the text, the badge and the data, many at once', async () => {
        const tokens = Array.from({ length: 150 }, (_, index) => `${platform}:${index}`);
        const results = await Promise.all(tokens.map((token) => senders[platform].send({ token }, push)));
        expect(results).toEqual(tokens.map(() => ({ outcome: 'accepted' })));
        expect(mocks.pushes.filter(({ token }) => token === tokens[7])).toMatchObject([{ platform, ...shown }]);
    });

    test('waits as Retry-After says, in seconds or as a date', async () => {
        const inAnHour = new Date(Date.now() + 3_600_000).toUTCString();
        mocks.refuse(
            'busy',
            { status: 429, reason: 'Slow', retryAfter: '70' },
            { status: 503, reason: 'Down', retryAfter: inAnHour },
            { status: 500, reason: 'Broken', retryAfter: 'soon' }
        );
        const send = () => senders[platform].send({ token: 'busy' }, push);
        expect(await send()).toEqual({ outcome: 'retry', reason: '429 Slow', afterMs: 70_000 });
        expect(await send()).toMatchObject({ outcome: 'retry', afterMs: expect.closeTo(3_600_000, -5) });
        expect(await send()).toMatchObject({ outcome: 'retry', afterMs: platform === 'android' ? 10_000 : 0 });
    });

    test('keeps a token that is refused for another reason', async () => {
        mocks.refuse('kept', { status: 404, reason: 'BadPath' });
        expect(await senders[platform].send({ token: 'kept' }, push)).toEqual({
            outcome: 'refused',
            reason: '404 BadPath'
        });
    });

    test('connects again after the connection drops', async () => {
        mocks.dropConnections();
        await expect.poll(() => senders[platform].send({ token: 'again' }, push)).toEqual({ outcome: 'accepted' });
    });

    test('tries again later when the service is down', async () => {
        const stopped = await startPushMocks();
        const sender = sendersFor(stopped.env)[platform];
        await stopped.close();
        expect(await sender.send({ token: 'token' }, push)).toMatchObject({ outcome: 'retry' });
    });
});

test.each([
    ['ios', 410, 'Unregistered'],
    ['ios', 400, 'BadDeviceToken'],
    ['android', 404, 'UNREGISTERED']
])('%s: %d %s means a dead token', async (platform, status, reason) => {
    mocks.refuse('gone', { status, reason });
    expect(await senders[platform].send({ token: 'gone' }, push)).toEqual({ outcome: 'dead' });
});

test('FCM is given a minute after a 429', async () => {
    mocks.refuse('quota', { status: 429, reason: 'QUOTA_EXCEEDED' });
    expect(await senders.android.send({ token: 'quota' }, push)).toMatchObject({ outcome: 'retry', afterMs: 60_000 });
});

test('after a timeout, the next push to APNs takes a new connection', async () => {
    const own = await startPushMocks();
    const sender = createApnsSender(pushSettings.parse(own.env).apns!, 2000);
    own.refuse('silent', { status: NO_ANSWER, reason: '' });
    expect(await sender.send({ token: 'silent' }, push)).toMatchObject({ outcome: 'retry' });
    expect(await sender.send({ token: 'silent' }, push)).toEqual({ outcome: 'accepted' });
    await sender.close();
    await own.close();
});

test('credentials are reused, and renewed when Apple calls them expired', async () => {
    const providerTokens = () => new Set(mocks.attempts.flatMap(({ authorization }) => authorization ?? [])).size;
    await Promise.all([senders.ios.send({ token: 'one' }, push), senders.android.send({ token: 'one' }, push)]);
    expect([providerTokens(), mocks.issuedAccess.count]).toEqual([1, 1]);
    mocks.refuse('late', { status: 403, reason: 'ExpiredProviderToken' });
    expect(await senders.ios.send({ token: 'late' }, push)).toMatchObject({ outcome: 'retry' });
    expect(await senders.ios.send({ token: 'late' }, push)).toEqual({ outcome: 'accepted' });
    expect(providerTokens()).toBe(2);
});

test('a wrong or partial set of credentials is named', () => {
    const problem = (env: object) => pushSettings.safeParse(env).error?.issues[0];
    expect(pushSettings.parse({})).toEqual({});
    expect(problem({ ...mocks.env, APNS_TOPIC: undefined })).toMatchObject({ path: ['APNS_TOPIC'] });
    expect(problem({ ...mocks.env, APNS_KEY_FILE: mocks.env.FCM_KEY_FILE })).toMatchObject({ path: ['APNS_KEY_FILE'] });
    expect(problem({ FCM_KEY_FILE: mocks.env.APNS_KEY_FILE })).toMatchObject({ path: ['FCM_KEY_FILE'] });
    expect(problem({ FCM_URL: 'nowhere' })).toMatchObject({ path: ['FCM_URL'] });
});
