import { asciiDigits, type FieldReason } from '@quietword/contract';

type NumberProblem = Extract<FieldReason, 'required' | 'not_number' | 'ambiguous_number'>;

const LONGEST = 60;
const ARABIC_DECIMAL_MARK = '\u066b';
// Threes, or twos before the last three as in India.
const GROUPED = /^[1-9]\d{0,2}(( \d{3})*|( \d{2})+ \d{3})$/;

/** ASCII digits and signs, without invisible marks. */
export function plainFigures(typed: string): string {
    return asciiDigits(typed.normalize('NFKC'))
        .replace(/\p{Cf}/gu, '')
        .replace(/[\p{Pd}\u2212\u30fc]/gu, '-')
        .replace(/[\u060c\u3001]/g, ',')
        .replace(/\u3002/g, '.')
        .replace(/\s+/g, ' ')
        .trim();
}

function decimalMarkOf(locale: string): string {
    return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** The decimal mark of `figures`: none for a whole number, and null when it could as well be a thousands mark. */
function decimalMarkIn(figures: string, locale: string): string | null | undefined {
    const marks: string[] = figures.match(/[.,\u066b]/g) ?? [];
    const last = marks.at(-1);
    if (last === undefined || marks.indexOf(last) !== marks.length - 1) return undefined;
    if (last === ARABIC_DECIMAL_MARK || !/^[1-9]\d{0,2}[.,]\d{3}$/.test(figures)) return last;
    if (last !== decimalMarkOf(locale)) return undefined;
    // 2.125 is a fraction to this reader, but 2.500 may be a foreign habit.
    return figures.endsWith('0') ? null : last;
}

export function readNumber(typed: string, locale: string): number | NumberProblem {
    if (typed.length > LONGEST) return 'not_number';
    const text = plainFigures(typed);
    if (text === '') return 'required';
    // A price tag writes a whole amount as 5,- or 5.--
    const signed = text.replace(/^[%\u066a\p{Sc}] ?| ?[%\u066a\p{Sc}]$/gu, '').replace(/(\d)[.,:] ?--?$/, '$1');
    const figures = signed.replace(/^[+-] ?/, '');
    const mark = decimalMarkIn(figures, locale);
    if (mark === null) return 'ambiguous_number';
    const [grouped = '', fraction = ''] = mark ? figures.split(mark) : [figures];
    const whole = grouped.replace(/[.,'’\u066c]/g, ' ');
    const isWellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
    if (!isWellFormed || whole + fraction === '') return 'not_number';
    const size = Number(`${whole.replaceAll(' ', '')}.${fraction}`);
    return signed.startsWith('-') ? -size : size;
}

/** A number as a field shows it, which `readNumber` reads back. */
export function writeNumber(value: number, locale: string): string {
    return String(value).replace('.', decimalMarkOf(locale));
}
