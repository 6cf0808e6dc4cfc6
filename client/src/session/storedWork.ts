import { type CollectionName, type KeyValueStorage, openCollection } from '../storage/collection';

import type { User } from '@quietword/contract';

/** A device has one guest, whose drafts and outbox exist before their session does. */
export const GUEST_STORAGE_ID = 'guest';

const WITH_PHOTOS: CollectionName[] = ['drafts', 'outbox'];
const PHOTO_FILE = /"(?:photoUri|uri)":"(file:[^"]+)"/g;

export function storageIdOf({ id, isGuest }: User): string {
    return isGuest ? GUEST_STORAGE_ID : id;
}

/** The photo files that a user's drafts and outbox refer to. */
async function photosOf(storage: KeyValueStorage, storageId: string): Promise<string[]> {
    const collections = await Promise.all(WITH_PHOTOS.map((name) => openCollection(storage, storageId, name).all()));
    const json = JSON.stringify(collections.map((items) => [...items.values()]));
    return Array.from(json.matchAll(PHOTO_FILE), ([, uri = '']) => uri);
}

/** Empties a user's collections, and gives the photo files that nothing left refers to. */
export async function eraseWork(
    storage: KeyValueStorage,
    storageId: string,
    names: CollectionName[]
): Promise<string[]> {
    const before = await photosOf(storage, storageId).finally(() =>
        Promise.all(names.map((name) => openCollection(storage, storageId, name).clear()))
    );
    const kept = await photosOf(storage, storageId);
    return before.filter((uri) => !kept.includes(uri));
}

/** Hands what this device's guest has stored to an account. Each item is copied before it is removed. */
export async function adoptGuestWork(storage: KeyValueStorage, userId: string, names: CollectionName[]): Promise<void> {
    for (const name of names) {
        const from = openCollection(storage, GUEST_STORAGE_ID, name);
        for (const [id, item] of await from.all()) {
            await openCollection(storage, userId, name).put(id, item);
            await from.remove(id);
        }
    }
}
