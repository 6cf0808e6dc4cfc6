import * as z from 'zod';

import { textLimits } from '../limits';
import { codeDigits } from '../rules/email';
import { roles } from '../rules/roles';
import {
    deviceLanguageInput,
    emailInput,
    languageInput,
    lineOfText,
    newPasswordInput,
    passwordInput,
    reachableEmailInput,
    time,
    tokenInput
} from './fields';

export const userSchema = z.object({
    id: z.string(),
    role: z.enum(roles).nullable(),
    /** Empty for a guest, also after they have confirmed an address. */
    displayName: z.string(),
    /** Null for a guest, and for an unconfirmed account whose address was claimed by its holder. */
    email: z.string().nullable(),
    emailVerified: z.boolean(),
    /** Came by a card, and has no account yet. */
    isGuest: z.boolean(),
    language: z.string(),
    /** Until the user chooses one, `language` is that of the device that was used last. */
    languageChosen: z.boolean(),
    notifyByPush: z.boolean(),
    notifyByMail: z.boolean(),
    /** False for 15 minutes after a sign-in link, or when there is no password: a new one can then be set without the old. */
    needsCurrentPassword: z.boolean(),
    createdAt: time
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ sessionToken: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const chosenRole = z.enum(['consumer', 'business']);
const displayName = lineOfText(textLimits.displayName);

export const signUpInput = z.object({
    email: reachableEmailInput,
    password: newPasswordInput,
    displayName,
    role: chosenRole,
    language: deviceLanguageInput
});

export const guestInput = z.object({ language: deviceLanguageInput });

export const signInInput = z.object({ email: emailInput, password: passwordInput });

export const linkRequestInput = z.object({
    email: reachableEmailInput,
    /** The mail's language, when the address is new. */
    language: deviceLanguageInput,
    /** The app's path to open after signing in. */
    next: z
        .string()
        .max(300)
        .regex(/^\/(?!\/)[\w/?=&%.:,+-]*$/)
        .optional()
        .catch(undefined),
    /** The place to open after signing in, where there is no `next`. */
    placeId: z.guid().optional()
});

/** What to do when the address belongs to an account that never confirmed it. */
const claimInput = z.object({
    /** That account's name, which opens it. */
    displayName: displayName.optional(),
    /** Takes the address from that account, and leaves the rest of it alone. */
    fresh: z.boolean().optional()
});
export type Claim = z.infer<typeof claimInput>;

export const linkInput = z.object({ token: tokenInput });

export const linkExchangeInput = claimInput.extend(linkInput.shape);

export const emailChangeInput = z.object({ email: reachableEmailInput });

export const emailConfirmationInput = claimInput.extend({ code: z.string().max(64).overwrite(codeDigits).min(1) });

export const refreshInput = z.object({ refreshToken: tokenInput });

export const revocationInput = z.object({ sessionToken: tokenInput });

export const profileInput = z
    .object({
        displayName,
        /** The user's choice, for every device. Null takes it back. */
        language: languageInput.nullable(),
        /** The language of pushes and mail, unless the user has chosen one. */
        deviceLanguage: languageInput,
        role: chosenRole,
        notifyByPush: z.boolean(),
        notifyByMail: z.boolean(),
        /** Refused, unless it is the present one. `POST /me/email` changes it. */
        email: emailInput.nullable()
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

export const deletionPreviewSchema = z.object({
    places: z.number(),
    unredeemedRewards: z.number(),
    needsSignIn: z.boolean()
});
