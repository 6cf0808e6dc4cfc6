import { type GeocodeMatch, searchForm } from '@quietword/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import { postalCodeIn } from './postalCodes';
import { partsOf, wordsOf } from './words';

import type { Db, Row, Tables } from '../database/tables';

type KnownPlace = Pick<Row<'places'>, 'name' | 'address' | 'lat' | 'lng'>;

/** Words that more places share single out none of them, so any will do. */
const MOST_READ = 2000;
const MOST_CANDIDATES = 200;
const MOST_MATCHES = 5;
/** About 156 km across. Countries share codes, so each such cell is a match of its own. */
const REGION_LETTERS = 3;
/** Codes that start alike are in one district. */
const DISTRICT_CHARACTERS = 2;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

function placesKnownTo(db: Db, userId: string): SelectQueryBuilder<Tables, 'places', object> {
    return db
        .selectFrom('places')
        .where((eb) => eb.or([eb('status', '=', 'active').and('closedAt', 'is', null), eb('ownerId', '=', userId)]));
}

function holdsWord(words: string[], wanted: string): boolean {
    if (/\d/.test(wanted)) return words.includes(wanted);
    return words.some((word) => (UNSPACED_SCRIPT.test(wanted) ? word.includes(wanted) : word.startsWith(wanted)));
}

/** A town or a street alone is not enough for a pin: the query must give the name, or the house. */
function singlesOut(query: string[], { name, address }: KnownPlace): boolean {
    const [nameWords, addressWords] = [wordsOf(name), wordsOf(address)];
    const postalCode = postalCodeIn(address) ?? '';
    const isHouseNumber = (word: string): boolean =>
        /\d/.test(word) && (word.length < 3 || !postalCode.includes(word)) && addressWords.includes(word);
    return (
        query.some((word) => holdsWord(nameWords, word) && !holdsWord(addressWords, word)) ||
        (query.length > 1 && query.some(isHouseNumber)) ||
        addressWords.every((word) => query.includes(word))
    );
}

/** Places whose name and address hold every word. Those that the query does not single out only centre the map. */
export async function matchPlaces(
    db: Db,
    query: string,
    userId: string
): Promise<{ exact: GeocodeMatch[]; near: GeocodeMatch[] }> {
    const words = wordsOf(query);
    if (words.length === 0) return { exact: [], near: [] };

    const holders = placesKnownTo(db, userId)
        .select(['name', 'address', 'lat', 'lng', 'ownerId', 'searchText'])
        .where(sql<boolean>`words_in(search_text) @@ words_query(${words.join(' ')})`)
        .limit(MOST_READ);
    const candidates = await db
        .selectFrom(holders.as('holders'))
        .select(['name', 'address', 'lat', 'lng', 'ownerId'])
        .orderBy(sql`strpos(search_text, ${searchForm(partsOf(query)[0] ?? '')} || ',') = 0`)
        .orderBy(sql`length(search_text)`)
        .limit(MOST_CANDIDATES)
        .execute();
    const places = candidates.filter(({ name, address }) => {
        const placeWords = wordsOf(`${name} ${address}`);
        return words.every((word) => holdsWord(placeWords, word));
    });
    return {
        exact: places
            .filter((place) => singlesOut(words, place))
            .slice(0, MOST_MATCHES)
            .map(({ name, address, lat, lng, ownerId }) => ({
                label: `${name}, ${address}`,
                lat,
                lng,
                kind: 'place',
                isOwn: ownerId === userId
            })),
        near: places.slice(0, 1).map(({ address, lat, lng }) => ({ label: address, lat, lng, kind: 'city' }))
    };
}

/** The middle of the places that have this code in their address. */
export async function matchPostalCode(db: Db, code: string, userId: string): Promise<GeocodeMatch[]> {
    const areas = await placesKnownTo(db, userId)
        .select(({ fn }) => [
            fn.min('address').as('address'),
            fn.avg<number>('lat').as('lat'),
            fn.avg<number>('lng').as('lng')
        ])
        .where('postalCode', '=', code)
        .groupBy(sql`left(geohash, ${sql.lit(REGION_LETTERS)})`)
        .orderBy(sql`count(*)`, 'desc')
        .limit(MOST_MATCHES)
        .execute();
    return areas.map(({ address, lat, lng }) => {
        const parts = partsOf(address);
        const fromCode = parts.slice(
            Math.max(
                parts.findIndex((part) => postalCodeIn(part) === code),
                0
            )
        );
        return { label: fromCode.join(', '), lat, lng, kind: 'postal_code' };
    });
}

function sharedStart(a: string, b: string): number {
    return [...`${a} `].findIndex((character, at) => character !== b[at]);
}

/** The known code that is most like this one, in its district. Neighbouring codes are mostly neighbouring areas. */
export async function nearestPostalCode(db: Db, code: string, userId: string): Promise<string | undefined> {
    const district = code.slice(0, DISTRICT_CHARACTERS);
    const known = placesKnownTo(db, userId)
        .select(sql<string>`postal_code`.as('code'))
        .where(({ between }) => between('postalCode', district, `${district}~`))
        .where(sql<boolean>`(length(postal_code) = ${code.length} or postal_code ~ '[a-z]')`)
        .limit(1);
    const sides = [
        ...(await known.where('postalCode', '<', code).orderBy('postalCode', 'desc').execute()),
        ...(await known.where('postalCode', '>', code).orderBy('postalCode').execute())
    ].map((side) => side.code);
    const gapTo = (side: string): number => Math.abs(Number(side) - Number(code)) || -sharedStart(code, side);
    return sides.sort((a, b) => gapTo(a) - gapTo(b))[0];
}
