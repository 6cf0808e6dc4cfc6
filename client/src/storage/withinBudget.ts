/**
 * The leading items whose JSON fits in `characters`. Android stores 2 MB per entry and 6 MB in all, and browsers about
 * 5 MB, so the caches are bounded to leave room for the outbox.
 */
export function withinBudget<Item>(items: Item[], characters: number): Item[] {
    let used = 0;
    const end = items.findIndex((item) => (used += JSON.stringify(item).length) > characters);
    return end === -1 ? items : items.slice(0, end);
}
