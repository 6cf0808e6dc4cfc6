import * as Picker from 'expo-image-picker';

import { type PhotoOptions, type PhotoSource, type Picked, refusePhoto } from './photoRules';
import { shrinkPhoto } from './shrinkPhoto';

async function prepare({ assets }: Picker.ImagePickerResult, options?: PhotoOptions): Promise<Picked> {
    return assets?.[0] ? { uri: await shrinkPhoto(assets[0].uri, options) } : 'cancelled';
}

/** Before Android 10 the camera also asks for storage, and a refusal comes as an error. */
function asDenial(error: { code?: string }): Picked {
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
}

/** A small picture on this device, for `photoFiles`. Only the camera needs a permission. */
export async function pickPhoto(source: PhotoSource, options?: PhotoOptions): Promise<Picked> {
    const shrink = (result: Picker.ImagePickerResult): Promise<Picked> => prepare(result, options);
    if (source === 'library') return Picker.launchImageLibraryAsync().then(shrink, refusePhoto);
    const { granted } = await Picker.requestCameraPermissionsAsync();
    return granted ? Picker.launchCameraAsync().then(shrink, asDenial) : 'denied';
}

/** The photo that was being picked when Android closed the app to free memory. */
export async function recoverPhoto(): Promise<Picked> {
    const pending = await Picker.getPendingResultAsync();
    return pending && 'assets' in pending ? prepare(pending) : 'cancelled';
}
