import { launchImageLibraryAsync } from 'expo-image-picker';

/** The chosen file as it is, ready to upload: the server reads more formats than a device, and sees transparency. */
export async function pickLogo(): Promise<FormData | null> {
    const uri = (await launchImageLibraryAsync()).assets?.[0]?.uri;
    if (!uri) return null;
    const form = new FormData();
    // React Native's XMLHttpRequest reads the file itself from this description.
    form.append('photo', { uri, name: 'logo', type: 'application/octet-stream' } as unknown as Blob);
    return form;
}
