/** Phones have a scanner of their own. */
export function prepareScanner(): Promise<void> {
    return Promise.resolve();
}
