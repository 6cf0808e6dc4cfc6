/** Hears what the app's other tabs store or remove. Returns the way to stop. */
export function onStoredElsewhere(listener: (key: string, json: string | null) => void): () => void {
    // The event's own value may be older than what this tab has written since.
    const hear = ({ key }: StorageEvent): void => void (key !== null && listener(key, localStorage.getItem(key)));
    window.addEventListener('storage', hear);
    return () => window.removeEventListener('storage', hear);
}
