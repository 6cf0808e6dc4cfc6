import { File } from 'expo-file-system';

import type { PhotoFiles } from '../loop/couriers';

export const photoFiles: PhotoFiles = {
    async formOf(uri) {
        if (!new File(uri).exists) return null;
        const form = new FormData();
        // React Native's XMLHttpRequest reads the file itself from this description.
        form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
        return form;
    },
    discard(uri) {
        const file = new File(uri);
        if (file.exists) file.delete();
    }
};
