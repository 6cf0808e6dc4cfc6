import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';

import { ApiError } from '@util/api/ApiError';

import { keepPhoto } from './keepPhoto';

export type PhotoSource = 'library' | 'camera';
export type Picked = { uri: string } | 'cancelled' | 'denied';

const LONGEST_SIDE = 1080;
const QUALITY = 0.7;

async function prepare(result: Picker.ImagePickerResult): Promise<Picked> {
    const asset = result.assets?.[0];
    if (!asset) return 'cancelled';

    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > LONGEST_SIDE) {
        context.resize(asset.width > asset.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    }
    const image = await context.renderAsync().catch(() => {
        throw new ApiError('invalid', [{ field: 'photo', reason: 'not_image' }]);
    });
    return { uri: await keepPhoto(image, QUALITY) };
}

/** A small JPEG on this device, for `photoFiles`. Only the camera needs a permission. */
export async function pickPhoto(source: PhotoSource): Promise<Picked> {
    if (source === 'library') return prepare(await Picker.launchImageLibraryAsync());
    const { granted } = await Picker.requestCameraPermissionsAsync();
    return granted ? prepare(await Picker.launchCameraAsync()) : 'denied';
}

/** The photo that was being picked when Android closed the app to free memory. */
export async function recoverPhoto(): Promise<Picked> {
    const pending = await Picker.getPendingResultAsync();
    return pending && 'assets' in pending ? prepare(pending) : 'cancelled';
}

/** For a photo whose own file is about to be discarded. */
export async function copyPhoto(uri: string): Promise<string> {
    return keepPhoto(await ImageManipulator.manipulate(uri).renderAsync(), QUALITY);
}
