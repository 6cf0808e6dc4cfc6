import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { placeSchema } from '../schemas/places';
import {
    acceptanceInput,
    dutySchema,
    invitationInput,
    invitationPreviewSchema,
    invitationSchema,
    memberListSchema,
    memberParams,
    workplaceSchema
} from '../schemas/teams';
import { BUSINESS, type Route } from './route';

export const teamRoutes = {
    createInvitation: {
        summary: "A link that lets one person join the place's team, for 7 days",
        method: 'POST',
        path: '/places/:id/invitations',
        access: BUSINESS,
        params: idParams,
        reply: invitationSchema,
        status: 201
    },
    revokeInvitations: {
        summary: "Void the place's unused invitations",
        method: 'DELETE',
        path: '/places/:id/invitations',
        access: BUSINESS,
        params: idParams,
        status: 204
    },
    previewInvitation: {
        summary: 'Which place an invitation is for; spends nothing',
        method: 'POST',
        path: '/invitations/preview',
        access: 'anyone',
        body: invitationInput,
        reply: invitationPreviewSchema
    },
    acceptInvitation: {
        summary: "Join a team. The place's owner and members spend nothing by it",
        method: 'POST',
        path: '/invitations/accept',
        access: BUSINESS,
        body: acceptanceInput,
        reply: placeSchema
    },
    listMembers: {
        summary: "A place's team in order of joining, with its owner beside the list",
        method: 'GET',
        path: '/places/:id/members',
        access: BUSINESS,
        params: idParams,
        query: pageQuery,
        reply: memberListSchema
    },
    removeMember: {
        summary: 'Remove a member, or leave the team',
        method: 'DELETE',
        path: '/places/:id/members/:userId',
        access: BUSINESS,
        params: memberParams,
        status: 204
    },
    listWorkplaces: {
        summary: 'The places that the caller owns or is in the team of',
        method: 'GET',
        path: '/me/workplaces',
        access: BUSINESS,
        query: pageQuery,
        reply: pageOf(workplaceSchema)
    },
    getDuty: {
        summary: 'Whether the caller is on duty',
        method: 'GET',
        path: '/me/duty',
        access: BUSINESS,
        reply: dutySchema
    },
    setDuty: {
        summary: "Go on or off duty, at all of the caller's places",
        method: 'PUT',
        path: '/me/duty',
        access: BUSINESS,
        body: dutySchema,
        reply: dutySchema
    }
} as const satisfies Record<string, Route>;
