/** A phone app has one window, so nothing else writes to its storage. */
export function onStoredElsewhere(_listener: (key: string, json: string | null) => void): () => void {
    return () => undefined;
}
