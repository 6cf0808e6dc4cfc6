import { HOUR_MS } from '@quietword/contract';

import { deleteAccount, previewDeletion } from './deletion';
import { exchangeLink, forgetExpiredLinks, requestLink } from './links';
import { setPassword, signIn, signUp } from './passwords';
import { changeProfile, clearDevice, reloadCaller, setDevice } from './profile';
import { forgetSpentSessions, refreshSession, signOut } from './sessions';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function accountRoutes({ handle }: Api, services: Services): void {
    const { db, maintenance } = services;
    maintenance.every('forget sessions', HOUR_MS, () => forgetSpentSessions(db));
    maintenance.every('forget links', HOUR_MS, () => forgetExpiredLinks(db));

    handle('signUp', ({ body, request }) => signUp(services, body, request.ip));
    handle('signIn', ({ body, request }) => signIn(services, body, request.ip));
    handle('requestLink', ({ body, request }) => requestLink(services, body, request.ip));
    handle('exchangeLink', ({ body }) => exchangeLink(services, body.token));
    handle('refreshSession', ({ body }) => refreshSession(services, body.refreshToken));
    handle('signOut', ({ caller }) => signOut(services, caller));

    handle('getMe', async ({ caller }) => caller);
    handle('changeMe', async ({ caller, body }) => {
        await changeProfile(services, caller, body);
        return reloadCaller(db, caller);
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
