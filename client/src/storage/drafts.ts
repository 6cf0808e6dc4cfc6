import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Collection } from './collection';

export interface Drafts {
    store: StoreApi<Record<string, unknown>>;
    /** `undefined` removes the draft. */
    save(key: string, draft: unknown): Promise<void>;
    close(): void;
}

/** What the user has typed but not sent, kept across restarts and alike in every browser tab. */
export async function openDrafts(collection: Collection<unknown>): Promise<Drafts> {
    const stored = Object.fromEntries(await collection.all());
    const store = createStore<Record<string, unknown>>(() => stored);
    return {
        store,
        save(key, draft) {
            store.setState({ [key]: draft });
            return draft === undefined ? collection.remove(key) : collection.put(key, draft);
        },
        close: collection.watch((key, draft) => store.setState({ [key]: draft }))
    };
}
