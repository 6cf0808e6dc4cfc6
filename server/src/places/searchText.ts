import { searchTextOf, searchWords } from '@quietword/contract';
import { sql } from 'kysely';

import type { Db } from '../database/tables';

export { searchTextOf };

const PLACES_PER_SLICE = 500;

/** One LIKE pattern for each word of a query, in which `%` and `_` are text. */
export function wordPatterns(query: string): string[] {
    return searchWords(query).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Asks `letter_pairs` for every two neighbouring characters of the words. Null when there are none. */
export function pairsQuery(query: string): string | null {
    const pairs = searchWords(query).flatMap((word) => [...word].slice(1).map((second, at) => [...word][at] + second));
    return pairs.map((pair) => `'${pair.replace(/['\\]/g, '\\$&')}'`).join(' & ') || null;
}

/** The search rule is TypeScript, so a migration can only mark the rows that were stored under an older one. */
export async function renewStaleSearchTexts(db: Db): Promise<void> {
    const stale = db.selectFrom('places').select(['id', 'name', 'address']).where('searchIsStale', '=', true);
    for (;;) {
        const places = await stale.limit(PLACES_PER_SLICE).execute();
        if (places.length === 0) return;
        const renewed = places.map((place) => ({ id: place.id, text: searchTextOf(place) }));
        await sql`
            update places set search_text = renewed.text, search_is_stale = false
            from json_to_recordset(${JSON.stringify(renewed)}::text::json) as renewed (id uuid, text text)
            where places.id = renewed.id and search_is_stale
        `.execute(db);
    }
}
