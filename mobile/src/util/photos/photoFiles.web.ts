import type { KeptPhotos } from './photoFiles';

/** In a browser, a photo is a `data:` address that is stored with its draft or outbox item. */
export const photoFiles: KeptPhotos = {
    addressOf: (uri) => uri,
    async formOf(uri) {
        // A `blob:` address, of a large file that the browser couldn't shrink, dies with its page.
        const file = await fetch(uri).catch(() => null);
        if (!file) return null;
        const form = new FormData();
        form.append('photo', await file.blob(), 'photo');
        return form;
    },
    discard: () => undefined
};
