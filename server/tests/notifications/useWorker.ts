import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createJobs } from '../../src/jobs/worker';
import { workOnAlerts } from '../../src/notifications/work';
import { makeUser, type TestUser } from '../support/fixtures';
import { startPushMocks } from '../support/pushMocks';
import { startServer } from '../support/server';
import { age, settle } from './clock';

import type { Mail } from '../../src/notifications/mailer';

async function start() {
    const mocks = await startPushMocks();
    const server = await startServer(mocks.env);
    const { db, services } = server;
    const mails: Mail[] = [];
    const mailFailures: object[] = [];
    services.mailer.send = async (mail) => {
        if (mailFailures.length > 0) throw mailFailures.shift();
        mails.push(mail);
    };

    async function addBrowser(user: { sessionToken: string }, service?: string) {
        const body = mocks.subscribe(service);
        await server.ok(user, 'setWebPush', { body });
        return body.endpoint;
    }

    return {
        server,
        mocks,
        mailFailures,
        addBrowser,
        mailTo: (user: { email: string | null }) => mails.filter(({ to }) => to === user.email),
        pushesTo: (user: TestUser) => mocks.pushes.filter(({ data }) => data.userId === user.id),
        webPushesTo: (user: { id: string }) => mocks.webPushes.filter(({ data }) => data.userId === user.id),
        /** Lets time pass, with the worker running before and after. */
        async pass(seconds = 0) {
            await settle(services.jobs);
            await age(db, seconds);
            await settle(services.jobs);
        },
        async addPhone(user: { sessionToken: string }, platform = 'ios', token: string = randomUUID()) {
            await server.ok(user, 'setDevice', { body: { platform, token } });
            return token;
        },
        /** One who is on duty, with a browser that takes pushes. */
        async addMember(place: { id: string }) {
            const member = await makeUser(server, 'business');
            await db.insertInto('members').values({ placeId: place.id, userId: member.id }).execute();
            await addBrowser(member);
            return member;
        },
        confirm: ({ id }: TestUser) =>
            db.updateTable('users').set({ emailVerified: true }).where('id', '=', id).execute(),
        /** As another process has, or this one after a restart. */
        anotherWorker() {
            const jobs = createJobs(db, services.log);
            const pusher = workOnAlerts({ ...services, jobs });
            return { ...jobs, stop: async () => void (await jobs.stop().then(pusher.close)) };
        }
    };
}

/** A server, the push mocks, a mailbox, and a worker that runs only when told to. */
export function useWorker() {
    const rig = {} as Awaited<ReturnType<typeof start>>;
    beforeAll(async () => void Object.assign(rig, await start()));
    // What an earlier test left waiting would use up a later test's failures.
    beforeEach(async () => {
        await rig.server.db.deleteFrom('jobs').execute();
        await rig.server.db.deleteFrom('pendingMail').execute();
    });
    afterAll(async () => {
        await rig.server.close();
        await rig.mocks.close();
    });
    return rig;
}
