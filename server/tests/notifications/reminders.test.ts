import { englishPhrasebook } from '@quietword/contract';
import { expect, test } from 'vitest';

import { makeThread } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useWorker } from './useWorker';

import type { TestUser } from '../support/fixtures';

const rig = useWorker();
const REMINDER = englishPhrasebook['notice.reminder'];
const remindersTo = (owner: TestUser) => rig.pushesTo(owner).filter(({ body }) => body === REMINDER);

test.each([
    [4, 'complaint', 1],
    [2, 'praise', 1],
    [3, 'criticism', 0]
] as const)('%d stars and %s: %d reminder, at 15 minutes', async (score, opinionType, count) => {
    const { owner, params } = await makeThread(rig.server, { score, opinionType });
    await rig.addPhone(owner);
    await rig.server.ok(owner, 'openFeedback', { params });
    await rig.pass(14 * 60);
    expect(remindersTo(owner)).toHaveLength(0);
    await rig.pass(60);
    expect(remindersTo(owner)).toHaveLength(count);
    await rig.pass(3600);
    expect(remindersTo(owner)).toHaveLength(count);
    expect(rig.mailTo(owner)).toEqual([]);
});

test.each(['replied', 'resolved', 'deleted'])('no reminder once it is %s', async (what) => {
    const { owner, consumer, params } = await makeThread(rig.server);
    await rig.addPhone(owner);
    await rig.pass(60);
    if (what === 'replied') await (await connectAs(rig.server, owner)).say(params.id, 'Coming');
    else await rig.server.ok(consumer, what === 'resolved' ? 'resolveFeedback' : 'deleteFeedback', { params });
    await rig.pass(3600);
    expect(remindersTo(owner)).toEqual([]);
});

test('praise that is edited into a complaint is reminded of', async () => {
    const { owner, consumer, params } = await makeThread(rig.server, { score: 5, opinionType: 'praise' });
    await rig.addPhone(owner);
    await rig.pass(300);
    await rig.server.ok(consumer, 'changeFeedback', { params, body: { opinionType: 'complaint' } });
    await rig.pass(600);
    expect(remindersTo(owner)).toHaveLength(1);
});

test('a manager without a phone is reminded by mail, once', async () => {
    const { owner, params } = await makeThread(rig.server);
    await rig.server.ok(owner, 'openFeedback', { params });
    await rig.pass(15 * 60);
    expect(rig.mailTo(owner)).toMatchObject([{ subject: expect.stringContaining(REMINDER) }]);
    await rig.pass(3600);
    expect(rig.mailTo(owner)).toHaveLength(1);
});
