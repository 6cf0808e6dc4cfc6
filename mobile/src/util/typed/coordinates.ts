import { type Coordinates, latitudeInput, longitudeInput } from '@quietword/contract';

import { plainFigures } from './numbers';

const LONGEST = 4000;
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const SIGNED = `(-?${NUMBER})`;
const ANGLE = `(${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?)`;
const BETWEEN = '(?: ?[,;/] ?| )';

// A map link names its pin before its centre, which may be streets away.
const IN_LINKS = [
    `!3d${SIGNED}!4d${SIGNED}`,
    `[?&]mlat=${SIGNED}&mlon=${SIGNED}`,
    `[?&](?:q|query|coordinate)=${SIGNED},[+ ]?${SIGNED}`,
    `(?:@|[?&]ll=|^geo:)${SIGNED},${SIGNED}`
].map((pattern) => new RegExp(pattern, 'i'));
const WITH_SIGNS = new RegExp(`^([+-]?) ?${ANGLE}${BETWEEN}([+-]?) ?${ANGLE}$`);
const LETTERS_BEFORE = new RegExp(`^([NSEW]) ?${ANGLE}${BETWEEN}?([NSEW]) ?${ANGLE}$`);
const LETTERS_AFTER = new RegExp(`^${ANGLE} ?([NSEW])${BETWEEN}?${ANGLE} ?([NSEW])$`);

function degreesOf(angle = '', side = ''): number {
    const [degrees = NaN, minutes = 0, seconds = 0] = (angle.match(/[\d.]+/g) ?? []).map(Number);
    if (minutes >= 60 || seconds >= 60) return NaN;
    return (/[-SW]/.test(side) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function fromLink(text: string): number[] | undefined {
    const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
    return IN_LINKS.map((pattern) => pattern.exec(link))
        .find(Boolean)
        ?.slice(1)
        .map(Number);
}

function fromAngles(text: string): number[] | undefined {
    const dotted = text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
    const angles = dotted
        .toUpperCase()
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

export function readCoordinates(typed: string): Coordinates | null {
    if (typed.length > LONGEST) return null;
    const text = plainFigures(typed.replace(/[º˚]/g, '°').replace(/\u066b/g, '.'));
    const [lat = NaN, lng = NaN] = fromLink(text) ?? fromAngles(text) ?? [];
    return latitudeInput.safeParse(lat).success && longitudeInput.safeParse(lng).success ? { lat, lng } : null;
}

/** To about 10 centimetres. */
export function writeCoordinates({ lat, lng }: Coordinates): string {
    return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}
