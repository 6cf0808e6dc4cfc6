import { searchForm } from '@quietword/contract';

const SHAPES = [
    /[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}/, // United Kingdom
    /[a-z]\d[a-z][ -]?\d[a-z]\d/, // Canada
    /[a-z]\d[\dw] ?[a-z][a-z\d]{3}(?<=\d[a-z\d]{0,2})/, // Ireland
    /[a-z]\d{4}[a-z]{3}/, // Argentina
    /\d{4} ?[a-z]{2}(?= \p{L})/u, // Netherlands, before the town
    /\d{2}-\d{3}|\d{3}-\d{4}|\d{4,5}-\d{3}/, // Poland, Japan, Portugal and Brazil
    /\d{2,3} \d{3}|\d{3} \d{2}/, // Written in groups, as in Sweden or India
    /\d{4,8}/
];
const POSTAL_CODE = new RegExp(`(?<![a-z\\d])(${SHAPES.map(({ source }) => source).join('|')})(?![a-z\\d])`, 'gu');
const ZIP_EXTENSION = /(?<=\b\d{5})-\d{4}\b/g;
const SEPARATORS = /[ .〒-]/g;
const NUMBER_BEFORE_STREET = /^\d+ [^,]+,/;

/** The postal code in an address, without separators. A long house number can pass for one. */
export function postalCodeIn(address: string): string | null {
    const text = searchForm(address).replace(ZIP_EXTENSION, '');
    const codesIn = (part: string): string[] =>
        (part.match(POSTAL_CODE) ?? []).map((code) => code.replace(SEPARATORS, ''));
    const afterStreet = codesIn(text.replace(NUMBER_BEFORE_STREET, ''));
    const codes = afterStreet.length > 0 ? afterStreet : codesIn(text);
    return codes.sort((a, b) => a.length - b.length).at(-1) ?? null;
}

/** The code, when the whole text could be one, however it is spaced. */
export function asPostalCode(text: string): string | null {
    const code = searchForm(text).replace(ZIP_EXTENSION, '').replace(SEPARATORS, '');
    return /^(?=.*\d)(?!.*[a-z]{4})[a-z\d]{4,8}$/.test(code) ? code : null;
}
