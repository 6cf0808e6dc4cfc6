import * as z from 'zod';

import { textLimits } from '../limits';
import { roles } from '../rules/roles';
import { emailInput, languageInput, lineOfText, newPasswordInput, passwordInput, time, tokenInput } from './fields';

export const userSchema = z.object({
    id: z.string(),
    role: z.enum(roles).nullable(),
    displayName: z.string(),
    email: z.string(),
    language: z.string(),
    notifyByPush: z.boolean(),
    notifyByMail: z.boolean(),
    /** False after a sign-in link, or when there is no password: a new one can then be set without the old. */
    needsCurrentPassword: z.boolean(),
    createdAt: time
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ sessionToken: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const chosenRole = z.enum(['consumer', 'business']);
const displayName = lineOfText(textLimits.displayName);

export const signUpInput = z.object({
    email: emailInput,
    password: newPasswordInput,
    displayName,
    role: chosenRole,
    language: languageInput.default('en')
});

export const signInInput = z.object({ email: emailInput, password: passwordInput });

export const linkRequestInput = z.object({
    email: emailInput,
    /** The mail's language, when the address is new. */
    language: languageInput.optional(),
    /** The place to return to after signing in. */
    placeId: z.guid().optional()
});

export const linkExchangeInput = z.object({ token: tokenInput });

export const refreshInput = z.object({ refreshToken: tokenInput });

export const profileInput = z
    .object({
        displayName,
        language: languageInput,
        role: chosenRole,
        notifyByPush: z.boolean(),
        notifyByMail: z.boolean()
    })
    .partial();

export const passwordChangeInput = z.object({ password: newPasswordInput, currentPassword: passwordInput.optional() });

export const deviceInput = z.object({
    platform: z.enum(['ios', 'android']),
    token: z
        .string()
        .max(1024)
        .regex(/^[\w:-]+$/)
});

export const deletionPreviewSchema = z.object({ places: z.number(), unredeemedRewards: z.number() });
