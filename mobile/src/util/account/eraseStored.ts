import AsyncStorage from '@react-native-async-storage/async-storage';

import { photoFiles } from '../photos/photoFiles';
import { openShelf, type ShelfName } from '../storage/shelf';

const WITH_PHOTOS: ShelfName[] = ['drafts', 'outbox'];
const PHOTO_FILE = /"(?:photoUri|uri)":"(file:[^"]+)"/g;

async function photosOf(userId: string): Promise<string[]> {
    const shelves = await Promise.all(WITH_PHOTOS.map((name) => openShelf(AsyncStorage, userId, name).all()));
    const json = JSON.stringify(shelves.map((items) => [...items.values()]));
    return Array.from(json.matchAll(PHOTO_FILE), ([, uri = '']) => uri);
}

/** Empties an account's shelves, and deletes the photo files that nothing left refers to. */
export async function eraseStored(userId: string, shelves: ShelfName[]): Promise<void> {
    const before = await photosOf(userId).finally(() =>
        Promise.all(shelves.map((name) => openShelf(AsyncStorage, userId, name).clear()))
    );
    const kept = await photosOf(userId);
    for (const uri of before) if (!kept.includes(uri)) photoFiles.discard(uri);
}
