import type { Place } from '@quietword/contract';

/** A place's name, then its address and a number too where that is needed to tell it from the others. */
export function placeLabels(places: Pick<Place, 'name' | 'address'>[]): string[] {
    const names = places.map(({ name }) => name);
    const isShared = (label: string, labels: string[]): boolean => labels.indexOf(label) !== labels.lastIndexOf(label);
    return places
        .map(({ name, address }) => (isShared(name, names) ? `${name}, ${address}` : name))
        .map((label, index, labels) =>
            isShared(label, labels)
                ? `${label} (${labels.slice(0, index + 1).filter((other) => other === label).length})`
                : label
        );
}
