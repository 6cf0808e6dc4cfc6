import { decode, expand } from 'pluscodes';

import type { Coordinates } from '@quietword/contract';

const DIGIT = '[23456789CFGHJMPQRVWX]';
const FULL_CODE = new RegExp(`(?:^|[\\s/=])(${DIGIT}{8}(?:\\+|%2B)${DIGIT}{2,7})(?![\\w+])`, 'i');
// Two digits after the plus are exact to 14 metres.
const SHORT_CODE = new RegExp(`^(${DIGIT}{4}\\+${DIGIT}{2})${DIGIT}?(?:[\\s,]+(.*))?$`, 'i');

export function pairInPlusCode(text: string): number[] | undefined {
    const code = FULL_CODE.exec(text)?.[1];
    const area = code && decode(code.toUpperCase().replace('%2B', '+'));
    return area ? [area.latitude, area.longitude] : undefined;
}

/** A code as map apps show it, such as "V75V+9R Paris": it needs the town's position to be complete. */
export function readShortPlusCode(text: string): { code: string; town: string } | null {
    const [, code, town = ''] = SHORT_CODE.exec(text.trim()) ?? [];
    return code ? { code: code.toUpperCase(), town } : null;
}

export function completePlusCode(code: string, { lat, lng }: Coordinates): string | null {
    return expand(code, { latitude: lat, longitude: lng });
}
