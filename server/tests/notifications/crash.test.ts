import { expect, test, vi } from 'vitest';

import { type Channel, deliver } from '../../src/notifications/deliveries';
import { mailChannel } from '../../src/notifications/mailChannel';
import { pushChannel } from '../../src/notifications/pushChannel';
import { makeThread } from '../support/fixtures';
import { useServer } from '../support/useServer';
import { age } from './clock';

const server = useServer();
const quietly = () => {};

const channels: Record<Channel['name'], (arrive: (key: string) => Promise<void>) => Channel> = {
    push(arrive) {
        const send = (_token, { key }) => arrive(key).then(() => ({ outcome: 'accepted' as const }));
        return pushChannel(server.db, { ios: { send, async close() {} } }, quietly);
    },
    mail(arrive) {
        const mailer = { send: ({ messageId }) => arrive(messageId), close() {} };
        return mailChannel(server.db, mailer, server.services.publicUrl, quietly);
    }
};

test.each([
    ['push', 'feedback'],
    ['mail', 'unread']
] as const)('a crash in mid-batch repeats only the %s that was under way, with the same key', async (channel, kind) => {
    const { db } = server;
    for (let count = 0; count < 5; count++) {
        const { owner, feedback } = await makeThread(server);
        await server.ok(owner, 'setDevice', { body: { platform: 'ios', token: owner.id } });
        const delivery = { channel, kind, recipientId: owner.id, subjectIds: [feedback.id] };
        await db.insertInto('deliveries').values(delivery).execute();
    }
    await age(db, 1);
    const keys: string[] = [];
    const neverAnswersTheSecond = channels[channel]((key) => new Promise((done) => keys.push(key) !== 2 && done()));

    void deliver(db, neverAnswersTheSecond);
    const left = () => db.selectFrom('deliveries').select('id').execute();
    await vi.waitFor(async () => expect(await left()).toHaveLength(1), 30_000);
    await age(db, neverAnswersTheSecond.leaseMs / 1000 + 1);
    await deliver(db, neverAnswersTheSecond);

    expect([new Set(keys).size, keys.slice(5), await left()]).toEqual([5, [keys[1]], []]);
});
