import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { newId } from '@util/device/newId';

import { fitted, JPEG_QUALITY, refusePhoto } from './photoRules';

/** Saves a small, upright JPEG outside the cache, which the system may purge while a rating waits. */
export async function shrinkPhoto(source: string): Promise<string> {
    const context = ImageManipulator.manipulate(source);
    const whole = await context.renderAsync().catch(refusePhoto);
    const small = await context.resize(fitted(whole)).renderAsync();
    const { uri } = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A camera's picture takes some 50 MB until it is released.
    [whole, small, context].forEach((native) => native.release());

    const kept = new File(Paths.document, `${newId()}.jpg`);
    await new File(uri).move(kept);
    return kept.uri;
}
