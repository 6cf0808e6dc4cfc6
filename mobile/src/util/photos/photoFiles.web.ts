import type { PhotoFiles } from '../loop/couriers';

/** In a browser, a photo is a `data:` address that is stored with its draft or parcel. */
export const photoFiles: PhotoFiles = {
    async formOf(uri) {
        const form = new FormData();
        form.append('photo', await (await fetch(uri)).blob(), 'photo.jpg');
        return form;
    },
    discard: () => undefined
};
