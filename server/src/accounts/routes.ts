import { HOUR_MS } from '@quietword/contract';

import { type Api, bearerToken } from '../http/api';
import { clearDevice, setDevice } from '../notifications/devices';
import { confirmEmail, requestCode } from './codes';
import { cookieRoutes } from './cookieRoutes';
import { deleteAccount, eraseBusiness, eraseBusinessJob, previewDeletion } from './deletion';
import { exportAccount } from './export';
import { eraseIdleGuests, startGuest } from './guests';
import { exchangeLink, findLink, forgetExpiredLinks, requestLink } from './links';
import { setPassword, signIn, signUp } from './passwords';
import { changeProfile, reloadCaller } from './profile';
import { forgetSpentSessions, refreshSession, revokeSession, signOut } from './sessions';

import type { Origin } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { FastifyRequest } from 'fastify';

const EXPORTS: RateLimit = { name: 'exports', most: 10, windowMs: HOUR_MS };

export async function accountRoutes(api: Api, services: Services): Promise<void> {
    const { handle } = api;
    const { db, jobs, callers, limiter } = services;
    jobs.every('forget sessions', HOUR_MS, () => forgetSpentSessions(db));
    jobs.every('forget links', HOUR_MS, () => forgetExpiredLinks(db));
    jobs.every('erase idle guests', HOUR_MS, () => eraseIdleGuests(db));
    jobs.work(eraseBusinessJob, ({ userId }) => eraseBusiness(services, userId));

    async function originOf(request: FastifyRequest): Promise<Origin> {
        const token = bearerToken(request);
        return { ip: request.ip, caller: token ? await callers.find(token) : undefined };
    }

    const limitsItself = true;
    handle('signUp', async ({ body, request }) => signUp(services, body, await originOf(request)));
    handle('signIn', async ({ body, request }) => signIn(services, body, await originOf(request)), { limitsItself });
    handle('startGuest', async ({ body, request }) => startGuest(services, body.language, request.ip));
    handle('requestLink', ({ body, request }) => requestLink(services, body, request.ip));
    handle('describeLink', ({ body }) => findLink(db, body.token));
    handle('exchangeLink', async ({ body, request }) => exchangeLink(services, body, await originOf(request)));
    handle('refreshSession', ({ body }) => refreshSession(services, body.refreshToken), { limitsItself });
    handle('revokeSession', ({ body }) => revokeSession(services, body.sessionToken));
    handle('signOut', ({ caller }) => signOut(services, caller));
    await cookieRoutes(api, services);

    handle('getMe', ({ caller }) => reloadCaller(db, caller));
    handle('changeMe', async ({ caller, body }) => {
        await changeProfile(services, caller, body);
        return reloadCaller(db, caller);
    });
    handle('requestEmailCode', ({ caller, body, request }) => requestCode(services, caller, body.email, request.ip));
    handle('confirmEmail', ({ caller, body }) => confirmEmail(services, caller, body));
    handle('exportMe', async ({ caller, reply }) => {
        limiter.take(EXPORTS, caller.id);
        reply.header('content-disposition', 'attachment; filename="quietword-data.json"');
        return exportAccount(db, caller);
    });
    handle('previewDeletion', ({ caller }) => previewDeletion(db, caller));
    handle('deleteMe', ({ caller }) => deleteAccount(services, caller));
    handle('setPassword', async ({ caller, body }) => {
        await setPassword(services, caller, body);
        return reloadCaller(db, caller);
    });
    handle('setDevice', ({ caller, body }) => setDevice(db, caller, body));
    handle('clearDevice', ({ caller }) => clearDevice(db, caller));
}
