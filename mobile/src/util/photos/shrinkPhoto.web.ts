import { ApiError } from '@quietword/client/api/ApiError';
import { limits } from '@quietword/contract';

import { palette } from '@util/theme';

import { dataAddressOf } from './dataAddress';
import { fitted, JPEG_QUALITY, refusePhoto } from './photoRules';

/** HEIC and AVIF, and SVG: what the server reads though a browser may not. */
const SERVER_READS = /^[^]{4}ftyp(hei|hev|mif1|msf1|avi)|<svg[\s>]/;
/** A site gets about 5 MB of storage, and for a moment both the draft and the outbox hold the photo. */
const MOST_STORED_BYTES = 1_000_000;

/** A large one lasts only as long as the page. If it is lost, the words go without it, and the guest is told. */
async function asItIs(file: Blob): Promise<string> {
    if (!SERVER_READS.test(new TextDecoder('latin1').decode(await file.slice(0, 2048).arrayBuffer()))) refusePhoto();
    if (file.size > limits.photoBytes) throw new ApiError('too_large');
    return file.size > MOST_STORED_BYTES ? URL.createObjectURL(file) : dataAddressOf(file);
}

/**
 * Gives a `data:` address, since a `blob:` one would not outlive the page. expo-image-manipulator resizes in JavaScript
 * here, which freezes the page for a second.
 */
export async function shrinkPhoto(source: string): Promise<string> {
    const file = await (await fetch(source)).blob();
    const whole = await createImageBitmap(file).catch(() => null);
    if (!whole) return asItIs(file);
    const canvas = Object.assign(document.createElement('canvas'), fitted(whole));
    const drawing = canvas.getContext('2d');
    if (!drawing) throw new Error('There is no room for a canvas');

    // JPEG has no transparency, and would turn it black.
    drawing.fillStyle = palette.white;
    drawing.fillRect(0, 0, canvas.width, canvas.height);
    drawing.imageSmoothingQuality = 'high';
    drawing.drawImage(whole, 0, 0, canvas.width, canvas.height);
    whole.close();
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
