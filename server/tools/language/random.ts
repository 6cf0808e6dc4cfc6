export type Random = () => number;

/** Park and Miller's generator, so that the same rows always give the same weights. */
export function seededRandom(): Random {
    let state = 123_456_789;
    return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function pick<Item>(items: Item[], random: Random): Item {
    return items[Math.floor(random() * items.length)]!;
}

export function shuffled<Item>(items: Item[], random: Random): Item[] {
    return items
        .map((item) => ({ item, order: random() }))
        .sort((one, other) => one.order - other.order)
        .map(({ item }) => item);
}
