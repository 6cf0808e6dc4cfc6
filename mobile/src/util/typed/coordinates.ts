import {
    type Coordinates,
    type FieldProblem,
    latitudeInput,
    longitudeInput,
    primaryLanguage
} from '@quietword/contract';

import { isShortLink, pairInLink } from './mapLinks';
import { plainFigures } from './numbers';
import { pairInPlusCode } from './plusCodes';

const LONGEST = 4000;
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = `(${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?)`;
const BETWEEN = '(?: ?[,;/] ?| )';

/** "O" is east where it stands for Ost, and west where it stands for oeste or ouest. */
const LANGUAGES_BY_MEANING_OF_O = { E: ['de', 'nl', 'af', 'sv', 'da', 'nb'], W: ['es', 'fr', 'it', 'pt', 'ca'] };
const WITH_SIGNS = new RegExp(`^([+-]?) ?${ANGLE}${BETWEEN}([+-]?) ?${ANGLE}$`);
const LETTERS_BEFORE = new RegExp(`^([NSEW]) ?${ANGLE}${BETWEEN}?([NSEW]) ?${ANGLE}$`);
const LETTERS_AFTER = new RegExp(`^${ANGLE} ?([NSEW])${BETWEEN}?${ANGLE} ?([NSEW])$`);

function degreesOf(angle = '', side = ''): number {
    const [degrees = NaN, minutes = 0, seconds = 0] = (angle.match(/[\d.]+/g) ?? []).map(Number);
    if (minutes >= 60 || seconds >= 60) return NaN;
    return (/[-SW]/.test(side) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function meaningOfO(language: string): string {
    return (
        Object.entries(LANGUAGES_BY_MEANING_OF_O).find(([, tags]) => tags.includes(primaryLanguage(language)))?.[0] ??
        'O'
    );
}

function fromAngles(text: string, language: string): number[] | undefined {
    const dotted = text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
    const angles = dotted
        .toUpperCase()
        .replace(/[ÖØL]/, 'E')
        .replace('V', 'W')
        .replace('O', meaningOfO(language))
        .replace(/^[([] ?| ?[)\]]$/g, '')
        .replace(/[′’‘]/g, "'")
        .replace(/''|[”“]/g, '"');
    const after = LETTERS_AFTER.exec(angles);
    const [, firstSide = '', first, secondSide = '', second] = after
        ? ['', after[2], after[1], after[4], after[3]]
        : (WITH_SIGNS.exec(angles) ?? LETTERS_BEFORE.exec(angles) ?? []);
    if (/[NS]{2}|[EW]{2}/.test(firstSide + secondSide)) return undefined;
    const pair = [degreesOf(first, firstSide), degreesOf(second, secondSide)];
    return /[EW]/.test(firstSide) ? pair.reverse() : pair;
}

/** From coordinates, a plus code or a map app's link. `language` is that of the screen. */
export function readCoordinates(typed: string, language = 'en'): Coordinates | null {
    if (typed.length > LONGEST) return null;
    const text = plainFigures(typed.replace(/[º˚]/g, '°').replace(/\u066b/g, '.'));
    const [lat = NaN, lng = NaN] = pairInPlusCode(text) ?? pairInLink(text) ?? fromAngles(text, language) ?? [];
    return latitudeInput.safeParse(lat).success && longitudeInput.safeParse(lng).success ? { lat, lng } : null;
}

/** Why a text that `readCoordinates` refused is no pin. */
export function pinProblem(typed: string): FieldProblem {
    if (isShortLink(typed)) return { field: 'pin', reason: 'short_link' };
    return { field: 'pin', reason: readCoordinates(typed, 'de') ? 'ambiguous_direction' : 'not_coordinates' };
}

/** To about 10 centimetres. */
export function writeCoordinates({ lat, lng }: Coordinates): string {
    return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}
