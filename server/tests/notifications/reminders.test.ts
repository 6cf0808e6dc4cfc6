import { englishPhrasebook } from '@quietword/contract';
import { expect, test } from 'vitest';

import { makeOffer, makeThread } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { age, settle } from './clock';
import { useWorker } from './useWorker';

import type { TestUser } from '../support/fixtures';

const rig = useWorker();
const REMINDER = englishPhrasebook['notice.reminder'];
const reminders = (user: TestUser) => rig.webPushesTo(user).filter(({ body }) => body.endsWith(REMINDER)).length;
const say = async (user: TestUser, id: string, more = {}) => (await connectAs(rig.server, user)).say(id, 'Well', more);

async function staffedThread(fields = {}) {
    const thread = await makeThread(rig.server, fields);
    await rig.addBrowser(thread.owner);
    return { ...thread, member: await rig.addMember(thread.place) };
}

test.each([
    [{ score: 4, opinionType: 'complaint' }, 5],
    [{ score: 2, opinionType: 'praise' }, 5],
    [{ phraseKeys: ['problem.allergy'] }, 2]
])('%j: those on duty and the owner after %d minutes, the owner with a mail after 15', async (fields, minutes) => {
    const { owner, member, params } = await staffedThread(fields);
    await rig.server.ok(owner, 'setDuty', { body: { onDuty: false } });
    await rig.server.ok(member, 'openFeedback', { params });
    const told = () => [reminders(member), reminders(owner), rig.mailTo(owner).length, rig.mailTo(member).length];
    for (const [seconds, counts] of [
        [minutes * 60 - 30, [0, 0, 0, 0]],
        [30, [1, 1, 0, 0]],
        [(15 - minutes) * 60 - 30, [1, 1, 0, 0]],
        [30, [1, 2, 1, 0]],
        [86_400, [1, 2, 1, 0]]
    ] as const) {
        await rig.pass(seconds);
        expect(told()).toEqual(counts);
    }
});

test('what is no problem is not reminded of', async () => {
    const { owner } = await staffedThread({ score: 3, opinionType: 'criticism' });
    await rig.pass(3600);
    expect(reminders(owner)).toBe(0);
});

const endings = {
    'a reply': ({ member, params }) => say(member, params.id),
    Handled: ({ member, params }) => rig.server.ok(member, 'handleFeedback', { params }),
    'a resolution': ({ consumer, params }) => rig.server.ok(consumer, 'resolveFeedback', { params }),
    'a deletion': ({ consumer, params }) => rig.server.ok(consumer, 'deleteFeedback', { params }),
    'a block': ({ owner, params }) => rig.server.ok(owner, 'block', { params }),
    async 'a reward'({ owner, place, params }) {
        const offer = await makeOffer(rig.server, place, { auto: false });
        await rig.server.ok(owner, 'grantReward', { params, body: { offerId: offer.id } });
    }
};

test.each(Object.keys(endings).flatMap((ending) => [null, 60, 300].map((after) => [ending, after] as const)))(
    '%s after %s seconds ends the reminders',
    async (ending, after) => {
        const thread = await staffedThread();
        if (after) await rig.pass(after);
        await endings[ending](thread);
        await rig.pass(3600);
        expect([reminders(thread.owner), rig.mailTo(thread.owner)]).toEqual([after === 300 ? 1 : 0, []]);
    }
);

test('each wait is timed from its own start, and more words do not put it off', async () => {
    const { owner, consumer, member, params } = await staffedThread();
    await rig.pass(240);
    await say(owner, params.id);
    await say(consumer, params.id);
    await rig.pass(240);
    await say(consumer, params.id);
    expect(reminders(owner)).toBe(0);
    await rig.pass(60);
    expect([reminders(owner), reminders(member)]).toEqual([1, 0]);
});

test('an urgent phrase brings the reminder forward', async () => {
    const { owner, consumer, params } = await staffedThread();
    await rig.pass(60);
    await say(consumer, params.id, { phraseKey: 'problem.fire' });
    await rig.pass(120);
    expect(reminders(owner)).toBe(1);
});

test('praise that is edited into a complaint is reminded of', async () => {
    const { owner, consumer, params } = await staffedThread({ score: 5, opinionType: 'praise' });
    await rig.pass(300);
    await rig.server.ok(consumer, 'changeFeedback', { params, body: { opinionType: 'complaint' } });
    await rig.pass(300);
    expect(reminders(owner)).toBe(1);
});

test('a manager without a phone is reminded by mail, once for each step', async () => {
    const { owner, params } = await makeThread(rig.server);
    await rig.server.ok(owner, 'openFeedback', { params });
    await rig.pass(5 * 60);
    expect(rig.mailTo(owner)).toMatchObject([{ subject: expect.stringContaining(REMINDER) }]);
    await rig.pass(10 * 60);
    await rig.pass(3600);
    expect(rig.mailTo(owner)).toHaveLength(2);
});

test('workers that start later take up the ladder, and fire each step once between them', async () => {
    const { owner, member } = await staffedThread();
    await rig.pass();
    const workers = [rig.anotherWorker(), rig.anotherWorker(), rig.anotherWorker()];
    for (const seconds of [300, 600]) {
        await age(rig.server.db, seconds);
        await Promise.all(workers.map(settle));
    }
    await Promise.all(workers.map((worker) => worker.stop()));
    await rig.pass();
    expect([reminders(member), reminders(owner), rig.mailTo(owner).length]).toEqual([1, 2, 1]);
});
