import { searchForm } from '@quietword/contract';

export function searchTextOf(place: { name: string; address: string }): string {
    return `${searchForm(place.name)}\n${searchForm(place.address)}`;
}

/** One LIKE pattern for each word of a query, in which `%` and `_` are text. */
export function wordPatterns(query: string): string[] {
    return searchForm(query)
        .split(/[ ,،、]+/)
        .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
