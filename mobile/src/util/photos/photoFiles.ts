import { File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@quietword/client/outbox/delivery';

export interface KeptPhotos extends PhotoFiles {
    /** Where an image finds it now. */
    addressOf(uri: string): string;
}

/** iOS moves the documents folder when the app is updated, so only the name of a stored address counts. */
const fileOf = (uri: string): File => new File(Paths.document, Paths.basename(uri));

export const photoFiles: KeptPhotos = {
    addressOf: (uri) => fileOf(uri).uri,
    async formOf(uri) {
        const file = fileOf(uri);
        if (!file.exists) return null;
        const form = new FormData();
        // React Native's XMLHttpRequest reads the file itself from this description.
        form.append('photo', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
        return form;
    },
    discard(uri) {
        const file = fileOf(uri);
        if (file.exists) file.delete();
    }
};
