const SIGNED = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${SIGNED},[+ ]?${SIGNED}`;

// A link names its pin before the middle of its view, which may be streets away.
const PINS = [
    // The earlier pairs are places that were looked at before.
    `^.*!3d${SIGNED}!4d${SIGNED}`,
    `[?&]mlat=${SIGNED}&mlon=${SIGNED}`,
    `[?&]sp=point\\.${SIGNED}_${SIGNED}`,
    `[?&](?:q|query|coordinate|destination|daddr|pt)=(?:loc:)?${PAIR}`,
    `/(?:place|search)/${PAIR}`,
    `(?:[?&]ll=|[?&]to=ll\\.|^geo:(?!0,0(?:[?;]|$)))${PAIR}`,
    `#map=[\\d.]+/${SIGNED}/${SIGNED}`,
    `[?&]cp=${SIGNED}~${SIGNED}`,
    `@${PAIR}`
].map((pattern) => new RegExp(pattern, 'i'));
const LONGITUDE_FIRST = /\/\/(?:[\w-]+\.)*yandex\./i;
const SHORT_LINK = /\b(?:goo\.gl|g\.co|share\.google|maps\.apple\/p|osm\.org\/go|binged\.it|waze\.com\/ul|maps\/-)\//i;

/** It holds no position, and only a visit would tell where it leads. */
export function isShortLink(text: string): boolean {
    return SHORT_LINK.test(text);
}

/** The latitude and longitude in a link from a map app. */
export function pairInLink(text: string): number[] | undefined {
    const link = text.replace(/%([2-7][\da-f])/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));
    const pair = PINS.map((pattern) => pattern.exec(link))
        .find(Boolean)
        ?.slice(1)
        .map(Number);
    return LONGITUDE_FIRST.test(link) ? pair?.reverse() : pair;
}
