/** What a card's address, or a spot's code alone, names. Its host is ignored: only our own server is ever asked. */
export function readCardAddress(scanned: string): { code: string } | { placeId: string } | null {
    const path = scanned.normalize('NFKC').replace(/\s+|[?#].*/g, '');
    const [, placeId] = /\/place\/([\da-f-]{36})\/?$/i.exec(path) ?? [];
    if (placeId) return { placeId: placeId.toLowerCase() };
    const [, code] = /(?:^|\/c\/)([\w-]{4,100})\/?$/i.exec(path) ?? [];
    return code ? { code } : null;
}
