import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { newId } from '@util/device/newId';

import { fitted, JPEG_QUALITY, type PhotoOptions, refusePhoto } from './photoRules';

/** Saves a small, upright picture outside the cache, which the system may purge while a rating waits. */
export async function shrinkPhoto(source: string, { keepsTransparency }: PhotoOptions = {}): Promise<string> {
    const context = ImageManipulator.manipulate(source);
    const whole = await context.renderAsync().catch(refusePhoto);
    const small = await context.resize(fitted(whole)).renderAsync();
    const format = keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await small.saveAsync({ format, compress: JPEG_QUALITY });
    // A camera's picture takes some 50 MB until it is released.
    [whole, small, context].forEach((native) => native.release());

    const kept = new File(Paths.document, `${newId()}.${format}`);
    await new File(uri).move(kept);
    return kept.uri;
}
