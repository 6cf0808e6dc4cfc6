import type { KeptPhotos } from './photoFiles';

/** In a browser, a photo is a `data:` address that is stored with its draft or outbox item. */
export const photoFiles: KeptPhotos = {
    addressOf: (uri) => uri,
    async formOf(uri) {
        const form = new FormData();
        form.append('photo', await (await fetch(uri)).blob(), 'photo.jpg');
        return form;
    },
    discard: () => undefined
};
