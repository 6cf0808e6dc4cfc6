// A wall-clock time is `YYYY-MM-DDTHH:mm`, with no zone. @date-fns/tz needs an Intl option that Hermes lacks.

const NUMERIC = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;

/** How a date with its time of day is shown. */
export const dateAndTime = { ...NUMERIC, month: 'short', minute: '2-digit' } as const;

/** The moment at which a clock in UTC shows this time. */
export function asUtc(wallClock: string): Date {
    return new Date(`${wallClock}Z`);
}

export function wallClockOf(at: string | number, timeZone: string): string {
    const shown = new Intl.DateTimeFormat('en-US', { ...NUMERIC, hour12: false, timeZone }).format(new Date(at));
    const [month = 1, day, year = 0, hour = 0, minute] = (shown.match(/\d+/g) ?? []).map(Number);
    return new Date(Date.UTC(year, month - 1, day, hour % 24, minute)).toISOString().slice(0, 16);
}

/** Null when it is no time that a place can have. */
export function instantOf(wallClock: string, timeZone: string): string | null {
    const shown = asUtc(wallClock).getTime();
    if (!(shown > 0) || !/^\d{4}-/.test(wallClock)) return null;
    const corrected = (guess: number): number => guess + shown - asUtc(wallClockOf(guess, timeZone)).getTime();
    // Twice, since the first guess may fall on the other side of a change of clocks.
    return new Date(corrected(corrected(shown))).toISOString();
}
