import * as z from 'zod';

import { failsAs } from '../errors';
import { limits } from '../limits';
import { fitsCharacters, storableText } from '../rules/text';

// Request schemas clean what they read. Reply schemas only describe, so that the server can compile them.

/** Text that is stored as written. It may be empty. */
export function writtenText(most: number): z.ZodString {
    return z
        .string()
        .overwrite(storableText)
        .refine((text) => fitsCharacters(text, most), failsAs('too_long', most));
}

export function requiredText(most: number): z.ZodString {
    return writtenText(most).refine((text) => text.trim() !== '', failsAs('required'));
}

const VISIBLE_CHARACTER = /[^\s\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/u;

/** A name or title: one line, without stray spaces. */
export function lineOfText(most: number): z.ZodString {
    return z
        .string()
        .overwrite((text) =>
            storableText(text)
                .replace(/[\s\p{Cc}]+/gu, ' ')
                .trim()
        )
        .refine((text) => VISIBLE_CHARACTER.test(text), failsAs('required'))
        .refine((text) => fitsCharacters(text, most), failsAs('too_long', most));
}

/** Every id is a UUID. A request with any other id names nothing, and gets 404. */
export const idInput = z.string().max(64).overwrite(storableText).toLowerCase();

export const clientIdInput = z
    .string()
    .min(1)
    .max(64)
    .regex(/^[\w.:-]+$/);

export const tokenInput = z.string().trim().min(1).max(512).overwrite(storableText);

export const emailInput = z
    .string()
    .max(254)
    .overwrite((text) =>
        text
            .normalize('NFKC')
            .replace(/\p{Cf}/gu, '')
            .trim()
            .toLowerCase()
    )
    .refine((text) => text !== '', failsAs('required'))
    .refine(
        (text) => /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~.-]+@([\p{L}\p{M}\p{N}-]+\.)*[\p{L}\p{M}\p{N}-]+$/u.test(text),
        failsAs('not_email')
    );

/** An address that mail is to reach. One that is only looked up may be older than this rule. */
export const reachableEmailInput = emailInput.refine(
    (text) => !text.includes('@') || /^[^.]+(\.[^.]+)*@.+\.\p{L}[\p{L}\p{M}\p{N}-]+$/u.test(text),
    failsAs('not_email')
);

export const passwordInput = z.string().min(1).max(limits.longestPassword).normalize('NFKC');

export const newPasswordInput = z.string().min(limits.shortestPassword).max(limits.longestPassword).normalize('NFKC');

export const languageInput = z
    .string()
    .trim()
    .max(64)
    .overwrite((tag) => tag.replaceAll('_', '-'))
    .regex(/^[a-z]{2,3}(-[a-z0-9]{1,8})*$/i);

/** What a device says of itself, which may be `C` or anything else. That is no reason to refuse its user. */
export const deviceLanguageInput = languageInput.catch('en').default('en');

/** Any well-formed key is kept, so that an older server can carry a newer app's phrases. */
export const phraseKeyInput = z.string().regex(/^[\w.-]{1,64}$/);

export const latitudeInput = z.number().min(-90).max(90);
export const longitudeInput = z.number().min(-180).max(180);

export const timeInput = z.iso
    .datetime({ offset: true })
    .refine((time) => time >= '1970' && time < '9999', failsAs('not_date'));

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,3})?$/i;

/** A number in a query string. An empty value is refused rather than read as zero. */
export function numberInQuery(schema: z.ZodNumber): z.ZodType<number, number | string> {
    return z
        .union([z.string(), z.number()])
        .refine((value) => DECIMAL.test(String(value).trim()), failsAs('not_number'))
        .transform(Number)
        .pipe(schema);
}

export const booleanInQuery = z.union([z.boolean(), z.stringbool()]);

export const idParams = z.object({ id: idInput });

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

/** ISO 8601, in UTC. */
export const time = z.string().meta({ format: 'date-time' });

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
    item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
