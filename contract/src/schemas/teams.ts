import * as z from 'zod';

import { clientIdInput, idInput, idParams, pageOf, time, tokenInput } from './fields';
import { placeSchema } from './places';

export const invitationSchema = z.object({ token: z.string(), url: z.string(), expiresAt: time });
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationInput = z.object({ token: tokenInput });

/** Sending the same `clientId` again gets the place, though the invitation is spent. */
export const acceptanceInput = invitationInput.extend({ clientId: clientIdInput.optional() });

export const invitationPreviewSchema = z.object({
    placeId: z.string(),
    placeName: z.string(),
    address: z.string(),
    ownerName: z.string(),
    expiresAt: time
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

export const dutySchema = z.object({ onDuty: z.boolean() });

export const memberSchema = dutySchema.extend({ userId: z.string(), displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

export const memberListSchema = pageOf(memberSchema).extend({ owner: memberSchema });

export const memberParams = idParams.extend({ userId: idInput });

export const workplaceSchema = placeSchema
    .pick({ id: true, name: true, kind: true, address: true, logoUrl: true, status: true })
    .extend({ isOwner: z.boolean() });
export type Workplace = z.infer<typeof workplaceSchema>;
