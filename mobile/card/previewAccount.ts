import { VISITOR } from '@quietword/client/session/session';
import { type KeyValueStorage, openCollection } from '@quietword/client/storage/collection';
import { openDrafts } from '@quietword/client/storage/drafts';
import { createCache } from '@quietword/client/sync/cache';
import { readCache } from '@quietword/client/sync/storedCache';
import { createStore } from 'zustand';

import type { SignedIn } from '@providers/AccountProvider';

const nothing = async (): Promise<void> => undefined;

const nowhere: KeyValueStorage = {
    getItem: async () => null,
    setItem: nothing,
    removeItem: nothing,
    getAllKeys: async () => []
};

/** A guest who has sent nothing, and whose words are neither stored nor sent. */
export async function previewAccount({ conversations, ...account }: SignedIn): Promise<SignedIn> {
    const { outbox } = conversations;
    const emptyOutbox = createStore(() => ({ ...outbox.store.getState(), items: [] }));

    return {
        ...account,
        user: VISITOR,
        drafts: await openDrafts(openCollection(nowhere, VISITOR.id, 'drafts')),
        conversations: {
            ...conversations,
            cache: createCache(await readCache(nowhere, VISITOR.id)),
            outbox: { ...outbox, store: emptyOutbox, add: nothing }
        }
    };
}
