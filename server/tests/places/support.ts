import { MADRID } from '../support/fixtures';

export const CAFE = { name: 'Café Río', kind: 'business', address: 'Calle Mayor 1, 28013 Madrid', ...MADRID };

export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Registered and approved through the API. */
export async function approvedPlace(server, owner, operator, fields = {}) {
    const { id } = await server.ok(owner, 'createPlace', { body: { ...CAFE, ...fields } });
    return server.ok(operator, 'reviewPlace', { params: { id }, body: { status: 'active' } });
}

/** The items of every page of a list. */
export async function allPages(server, sender, name, { query = {}, params }: any = {}) {
    const items = [];
    let cursor;
    do {
        const page = await server.ok(sender, name, { params, query: { ...query, cursor } });
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return items;
}
