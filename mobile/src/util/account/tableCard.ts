import { appPaths } from '@quietword/contract';

const PLACE_PATH = new RegExp(`${appPaths.place('')}([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})`, 'i');

/** The place whose table card led to this address, also when it is nested in a `next` parameter. */
export function placeIdIn(path: string | null | undefined): string | undefined {
    return path?.replace(/%2F/gi, '/').match(PLACE_PATH)?.[1];
}
