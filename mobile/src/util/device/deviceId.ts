import { deviceStorage } from '../storage/deviceStorage';
import { newId } from './newId';

const KEY = 'deviceId';

/** Random, and the same whoever is signed in. It goes with a rating, since a device earns one reward a day. */
export async function deviceId(): Promise<string> {
    const known = await deviceStorage.getItem(KEY);
    if (known) return known;
    const id = newId();
    await deviceStorage.setItem(KEY, id);
    return id;
}
