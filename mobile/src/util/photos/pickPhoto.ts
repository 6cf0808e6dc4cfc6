import * as Picker from 'expo-image-picker';

import { type PhotoSource, type Picked, refusePhoto } from './photoRules';
import { shrinkPhoto } from './shrinkPhoto';

async function prepare({ assets }: Picker.ImagePickerResult): Promise<Picked> {
    return assets?.[0] ? { uri: await shrinkPhoto(assets[0].uri) } : 'cancelled';
}

/** Before Android 10 the camera also asks for storage, and a refusal comes as an error. */
function asDenial(error: { code?: string }): Picked {
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
}

/** A small JPEG on this device, for `photoFiles`. Only the camera needs a permission. */
export async function pickPhoto(source: PhotoSource): Promise<Picked> {
    if (source === 'library') return Picker.launchImageLibraryAsync().then(prepare, refusePhoto);
    const { granted } = await Picker.requestCameraPermissionsAsync();
    return granted ? Picker.launchCameraAsync().then(prepare, asDenial) : 'denied';
}

/** The photo that was being picked when Android closed the app to free memory. */
export async function recoverPhoto(): Promise<Picked> {
    const pending = await Picker.getPendingResultAsync();
    return pending && 'assets' in pending ? prepare(pending) : 'cancelled';
}
