const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits from 0 to 9 in a row. */
function valueOf(digit: string): number {
    const point = digit.codePointAt(0) ?? 0;
    let before = 0;
    while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
    return before % 10;
}

/** A mailed code as typed or pasted, with spaces or in any script's digits, as ASCII digits. */
export function codeDigits(typed: string): string {
    return (typed.match(/\p{Nd}/gu) ?? []).map(valueOf).join('');
}
