import { DAY_MS } from '@quietword/contract';

import { toPlace } from '../places/view';
import {
    acceptInvitation,
    createInvitation,
    forgetExpiredInvitations,
    previewInvitation,
    revokeInvitations
} from './invitations';
import { listMembers, listWorkplaces, readDuty, removeMember, setDuty } from './members';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function teamRoutes({ handle }: Api, services: Services): void {
    const { db, jobs } = services;
    jobs.every('forget invitations', DAY_MS, () => forgetExpiredInvitations(db));

    handle('createInvitation', ({ caller, params }) => createInvitation(services, caller, params.id));
    handle('revokeInvitations', ({ caller, params }) => revokeInvitations(db, caller, params.id));
    handle('previewInvitation', ({ body }) => previewInvitation(db, body.token));
    handle('acceptInvitation', async ({ caller, body }) =>
        toPlace(await acceptInvitation(services, caller, body), caller)
    );

    handle('listMembers', ({ caller, params, query }) => listMembers(db, caller, params.id, query.cursor));
    handle('removeMember', ({ caller, params }) => removeMember(services, caller, params.id, params.userId));
    handle('listWorkplaces', ({ caller, query }) => listWorkplaces(db, caller, query.cursor));
    handle('getDuty', ({ caller }) => readDuty(db, caller));
    handle('setDuty', ({ caller, body }) => setDuty(db, caller, body.onDuty));
}
