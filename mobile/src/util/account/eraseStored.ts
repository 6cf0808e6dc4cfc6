import { type CollectionName, openCollection } from '@quietword/client/storage/collection';

import { photoFiles } from '../photos/photoFiles';
import { deviceStorage } from '../storage/deviceStorage';

const WITH_PHOTOS: CollectionName[] = ['drafts', 'outbox'];
const PHOTO_FILE = /"(?:photoUri|uri)":"(file:[^"]+)"/g;

async function photosOf(userId: string): Promise<string[]> {
    const collections = await Promise.all(WITH_PHOTOS.map((name) => openCollection(deviceStorage, userId, name).all()));
    const json = JSON.stringify(collections.map((items) => [...items.values()]));
    return Array.from(json.matchAll(PHOTO_FILE), ([, uri = '']) => uri);
}

/** Empties an account's collections, and deletes the photo files that nothing left refers to. */
export async function eraseStored(userId: string, collections: CollectionName[]): Promise<void> {
    const before = await photosOf(userId).finally(() =>
        Promise.all(collections.map((name) => openCollection(deviceStorage, userId, name).clear()))
    );
    const kept = await photosOf(userId);
    for (const uri of before) if (!kept.includes(uri)) photoFiles.discard(uri);
}
