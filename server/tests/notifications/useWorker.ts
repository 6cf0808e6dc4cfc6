import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createNoticeWorker } from '../../src/notifications/worker';
import { startPushMocks } from '../support/pushMocks';
import { startServer } from '../support/server';
import { age, settle } from './clock';

import type { Mail } from '../../src/notifications/mailer';
import type { TestUser } from '../support/fixtures';

async function start() {
    const mocks = await startPushMocks();
    const server = await startServer(mocks.env);
    const mails: Mail[] = [];
    const mailFailures: object[] = [];
    const mailer = {
        async send(mail: Mail) {
            if (mailFailures.length > 0) throw mailFailures.shift();
            mails.push(mail);
        },
        close() {}
    };
    const services = { ...server.services, mailer };
    const worker = createNoticeWorker(services);
    return {
        server,
        services,
        mocks,
        worker,
        mailFailures,
        mailTo: (user: { email: string }) => mails.filter(({ to }) => to === user.email),
        pushesTo: (user: TestUser) => mocks.pushes.filter(({ data }) => data.userId === user.id),
        /** Lets time pass, with the worker running before and after. */
        async pass(seconds = 0) {
            await settle(worker);
            await age(server.db, seconds);
            await settle(worker);
        },
        async addPhone(user: { sessionToken: string }, platform = 'ios', token: string = randomUUID()) {
            await server.ok(user, 'setDevice', { body: { platform, token } });
            return token;
        }
    };
}

/** A server, the push mocks, a mailbox, and a worker that runs only when told to. */
export function useWorker() {
    const rig = {} as Awaited<ReturnType<typeof start>>;
    beforeAll(async () => void Object.assign(rig, await start()));
    // What an earlier test left waiting is sent now, so that it uses up no later test's failures.
    beforeEach(() => rig.pass(3600).then(() => rig.pass(60)));
    afterAll(async () => {
        await rig.worker.stop();
        await rig.server.close();
        await rig.mocks.close();
    });
    return rig;
}
