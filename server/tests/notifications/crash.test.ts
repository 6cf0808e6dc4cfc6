import { expect, test, vi } from 'vitest';

import { type BatchWork, runBatch } from '../../src/jobs/leasing';
import { enqueue } from '../../src/jobs/queue';
import { mailChannel } from '../../src/notifications/mailChannel';
import { pushChannel } from '../../src/notifications/pushChannel';
import { makeThread } from '../support/fixtures';
import { useServer } from '../support/useServer';
import { age } from './clock';

const server = useServer();

const channels: Record<string, (arrive: (key: string) => Promise<void>) => BatchWork<any>> = {
    push: (arrive) =>
        pushChannel(server.db, { send: (_device, { key }) => arrive(key).then(() => ({ outcome: 'accepted' })) }),
    mail(arrive) {
        const mailer = { ...server.services.mailer, send: ({ messageId }: any) => arrive(messageId) };
        return mailChannel(server.db, mailer, server.services.publicUrl, () => {});
    }
};

test.each(['push', 'mail'])(
    'a crash in mid-batch repeats only the %s that was under way, with the same key',
    async (name) => {
        const { db } = server;
        for (let count = 0; count < 5; count++) {
            const { owner, feedback } = await makeThread(server);
            await server.ok(owner, 'setDevice', { body: { platform: 'ios', token: owner.id } });
            const push = { token: owner.id, kind: 'feedback', feedbackId: feedback.id };
            const mail = { threads: [{ id: feedback.id, alert: 'feedback' }] };
            await enqueue(db, { name }, { userId: owner.id, ...(name === 'push' ? push : mail) });
        }
        const keys: string[] = [];
        const neverAnswersTheSecond = channels[name]((key) => new Promise((done) => keys.push(key) !== 2 && done()));

        void runBatch(db, { name }, neverAnswersTheSecond);
        const left = () => db.selectFrom('jobs').select('id').where('name', '=', name).execute();
        await vi.waitFor(async () => expect(await left()).toHaveLength(1), 30_000);
        await runBatch(db, { name }, neverAnswersTheSecond);
        expect(keys).toHaveLength(5);
        await age(db, neverAnswersTheSecond.leaseMs / 1000 + 1);
        await runBatch(db, { name }, neverAnswersTheSecond);

        expect([new Set(keys).size, keys.slice(5), await left()]).toEqual([5, [keys[1]], []]);
    }
);
