import sharp from 'sharp';

import { ApiError, invalid } from '../http/errors';

export type Format = 'heic' | 'svg' | 'raster';

/** Above a 64-megapixel camera. A small file can still unpack to gigabytes. */
const MOST_PIXELS = 65_000_000;
/** For a picture that can't be read strip by strip. It holds a 24-megapixel HEIC, and a 33-megapixel progressive JPEG. */
const MOST_UNPACKED_BYTES = 100_000_000;
const MOST_QUICK_PIXELS = 4_000_000;

/** Checked before sharp sees the file, since it would also read TIFF and other formats. */
const SIGNATURES: [RegExp, Format][] = [
    [/^(\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP|GIF8|.{4}ftypavi[fs])/s, 'raster'],
    [/^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s, 'heic'],
    [/^(\xef\xbb\xbf)?\s*(<[?!].*)?<svg[\s>]/s, 'svg']
];
export const SIGNATURE_BYTES = 2048;

export function notAnImage(): never {
    throw invalid({ field: 'photo', reason: 'not_image' }, 'must be one JPEG, PNG, WebP, GIF, AVIF, HEIC or SVG image');
}

export function formatOf(head: Buffer): Format {
    return SIGNATURES.find(([signature]) => signature.test(head.toString('latin1')))?.[1] ?? notAnImage();
}

/** Refuses a picture that would take too much memory, and tells whether it is a small, ordinary one. */
export async function isQuickToRead(path: string, format: Format): Promise<boolean> {
    // Even its size can't be told without drawing it.
    if (format === 'svg') return false;
    const about = await sharp(path, { limitInputPixels: false }).metadata().catch(notAnImage);
    const pixels = about.width * about.height;
    const isInStrips = ['jpeg', 'png'].includes(about.format) && !about.isProgressive;
    const bytesPerPixel = (about.format === 'jpeg' ? about.channels : 4) * (about.depth === 'ushort' ? 2 : 1);
    const most = isInStrips ? MOST_PIXELS : Math.floor(MOST_UNPACKED_BYTES / bytesPerPixel);
    if (pixels > most) throw new ApiError('too_large', { message: 'The image has too many pixels.', limit: most });
    return about.format !== 'heif' && pixels <= MOST_QUICK_PIXELS;
}
