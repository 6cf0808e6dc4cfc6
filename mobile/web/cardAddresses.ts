/** The card page and its files, which the server always gives itself. */
export function isCardAddress(url: string): boolean {
    return /^\/(place|c|card)\//.test(new URL(url, location.origin).pathname);
}
