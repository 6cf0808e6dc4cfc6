/** A card's logo is a `data:` address. */
export const usePhoto = (url: string | null): string | undefined => url ?? undefined;
