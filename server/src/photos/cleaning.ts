import sharp from 'sharp';

import { ApiError, invalid } from '../http/errors';

const LONGEST_SIDE = 1600;
/** Above a 64-megapixel camera. A small file can still unpack to gigabytes. */
const MOST_PIXELS = 65_000_000;
/** Checked before sharp sees the file, since it would also read SVG and other formats. */
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP)/s;

let lastTurn: Promise<unknown> = Promise.resolve();

export function notAnImage(): never {
    throw invalid({ field: 'photo', reason: 'not_image' }, 'must be one JPEG, PNG or WebP image');
}

async function convert(upload: Buffer): Promise<Buffer> {
    // Phones write JPEGs that raise harmless warnings.
    const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata().catch(notAnImage);
    if (width * height > MOST_PIXELS) {
        throw new ApiError('too_large', { message: 'The image has too many pixels.', limit: MOST_PIXELS });
    }
    return image
        .autoOrient()
        .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer()
        .catch(notAnImage);
}

/** An upright JPEG without metadata. One at a time, which bounds memory and leaves threads for password hashing. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
    if (!JPEG_PNG_OR_WEBP.test(upload.toString('latin1', 0, 12))) notAnImage();
    const photo = lastTurn.then(() => convert(upload));
    lastTurn = photo.then(
        () => {},
        () => {}
    );
    return photo;
}
