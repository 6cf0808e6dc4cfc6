import { isolate } from '../rules/text';
import { fitsPhrase, phraseValueKind } from './kinds';

import type { Phrasebook } from './keys';

type Texts = Partial<Record<string, string>>;

export interface NamedSpot {
    kind: 'table' | 'room' | 'seat' | 'area';
    label: string;
}

/** Puts values in place of `{{name}}` and `{{name, number}}`. */
export function fillText(
    text: string,
    values: Partial<Record<string, string | number>>,
    format: (value: string | number) => string = String
): string {
    return text.replace(/\{\{(\w+)[^}]*\}\}/g, (placeholder, name: string) => {
        const value = values[name];
        return value === undefined ? placeholder : format(value);
    });
}

// They are slow to create.
const pluralRules = new Map<string, Intl.PluralRules>();

/** The form of a text for a count: `key_few` and the like, else `key_other` or the bare key. */
export function pluralText(texts: Texts, key: string, count: number, language: string): string | undefined {
    const rules = pluralRules.get(language) ?? new Intl.PluralRules(language);
    pluralRules.set(language, rules);
    return texts[`${key}_${rules.select(count)}`] ?? texts[`${key}_other`] ?? texts[key];
}

export function hourText(hour: number, locale: string): string {
    return new Date(Date.UTC(2000, 0, 1, hour)).toLocaleTimeString(locale, {
        hour: 'numeric',
        minute: '2-digit',
        timeZone: 'UTC'
    });
}

/**
 * A phrase in the book's language, or null when the book lacks it. A number that is missing or out of range shows as
 * an ellipsis.
 */
export function phraseText(book: Phrasebook, locale: string, key: string, value?: number | null): string | null {
    if (!Object.hasOwn(book, key)) return null;
    const texts: Texts = book;
    const text = texts[key] ?? '';
    const kind = phraseValueKind(key);
    if (kind === null) return text;
    if (typeof value !== 'number' || !fitsPhrase(key, value))
        return fillText(text, { count: '…', n: '…', time: '…' }).replace('….', '…');
    if (kind === 'hour') return fillText(text, { time: hourText(value, locale) });
    // A table's or a room's number stays as it stands on the door.
    if (kind === 'number') return fillText(text, { n: value });
    return fillText(pluralText(texts, key, value, locale) ?? text, { count: value.toLocaleString(locale) });
}

/** Such as "Table 12". */
export function spotText(book: Phrasebook, { kind, label }: NamedSpot): string {
    return fillText(book[`spot.${kind}`], { label: /^\d+$/.test(label) ? label : isolate(label) });
}
