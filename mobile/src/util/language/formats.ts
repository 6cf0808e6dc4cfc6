import { serverNow } from '@quietword/client/api/serverClock';
import { type NamedSpot, type Phrasebook, type RewardTerms, spotText } from '@quietword/contract';

import type { TFunction } from 'i18next';

export interface Formats {
    number(value: number, options?: Intl.NumberFormatOptions): string;
    /** An average score, with one decimal. */
    score(value: number): string;
    /** `share` runs from 0 to 1. */
    percent(share: number): string;
    distance(metres: number): string;
    /** In its largest unit, such as "3 min". */
    duration(ms: number): string;
    /** Any `Intl.DateTimeFormat`. Pass a `timeZone` to show a place's own time. */
    time(at: string | number, options: Intl.DateTimeFormatOptions): string;
    date(at: string): string;
    /** The time of day for today, and the date too for any other day. */
    moment(at: string): string;
    /** The time of day for today, and only the date for any other day. */
    timeOrDay(at: string): string;
    /** What a reward is worth, such as "10% off". */
    worth(terms: Pick<RewardTerms, 'kind' | 'value' | 'currency'>): string;
    /** Such as "Table 12". */
    spot(spot: NamedSpot): string;
    /** Null when the language has no name here. */
    languageName(tag: string): string | null;
}

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

function otherDay(at: string): Intl.DateTimeFormatOptions | null {
    const [then, now] = [new Date(at), new Date(serverNow())];
    if (then.toDateString() === now.toDateString()) return null;
    return { year: then.getFullYear() === now.getFullYear() ? undefined : 'numeric', month: 'short', day: 'numeric' };
}

// Intl's formatters are slow to create and quick to use.
function cached<Options, Formatter>(make: (options: Options) => Formatter): (options: Options) => Formatter {
    const made = new Map<string, Formatter>();
    return (options) => {
        const key = JSON.stringify(options);
        const formatter = made.get(key) ?? make(options);
        made.set(key, formatter);
        return formatter;
    };
}

export function createFormats(locale: string, t: TFunction, phrasebook: () => Phrasebook): Formats {
    const numbers = cached((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));
    const times = cached((options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options));
    const names = cached((options: Intl.DisplayNamesOptions) => new Intl.DisplayNames([locale, 'en'], options));
    const number: Formats['number'] = (value, options = {}) => numbers(options).format(value);
    const time: Formats['time'] = (at, options) => times(options).format(new Date(at));
    const percent: Formats['percent'] = (share) => number(share, { style: 'percent' });

    return {
        number,
        time,
        percent,
        score: (value) => number(value, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
        // Units come from the app's own texts: Hermes on iOS converts a unit that it is asked to format.
        distance: (metres) =>
            metres < 999.5
                ? t('common.units.metres', { value: Math.round(metres) })
                : t('common.units.kilometres', { value: Math.round(metres / 100) / 10 }),
        duration(ms) {
            const minutes = Math.floor(ms / 60_000);
            if (minutes < 1) return t('common.units.underAMinute');
            if (minutes < 60) return t('common.units.minutes', { value: minutes });
            if (minutes < 48 * 60) return t('common.units.hours', { value: Math.floor(minutes / 60) });
            return t('common.units.days', { count: Math.floor(minutes / (24 * 60)) });
        },
        date: (at) => time(at, { year: 'numeric', month: 'short', day: 'numeric' }),
        moment: (at) => time(at, { ...otherDay(at), ...CLOCK }),
        timeOrDay: (at) => time(at, otherDay(at) ?? CLOCK),
        worth({ kind, value, currency }) {
            if (kind === 'gift') return t('common.worth.gift');
            const amount =
                kind === 'percent'
                    ? number(value / 100, { style: 'percent', maximumFractionDigits: 2 })
                    : number(value, currency ? { style: 'currency', currency } : {});
            return t('common.worth.off', { amount });
        },
        spot: (spot) => spotText(phrasebook(), spot),
        languageName: (tag) => names({ type: 'language', fallback: 'none' }).of(tag) ?? null
    };
}
