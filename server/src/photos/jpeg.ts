import sharp, { type Sharp } from 'sharp';

const LONGEST_SIDE = 1600;
/** A long receipt or a wide banner keeps this much of its short side, so that it stays readable. */
const READABLE_SIDE = 720;
const LONGEST_STRIP = 12_000;

const SAMPLE_SIDE = 48;
const NEARLY_WHITE = 235;
const MOST_WHITE_SHARE = 0.4;
/** Both white and black show on it. */
const GREY = '#6D6D6D';

// Each picture is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

/** Phones write JPEGs that raise harmless warnings. */
export const READ_OPTIONS = { failOn: 'error', limitInputPixels: false } as const;

/** What goes behind the clear parts: white, unless that would hide what is drawn. */
async function groundFor(image: Sharp): Promise<string> {
    const sample = image.clone().resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill' }).toColourspace('srgb');
    const pixels = await sample.raw().toBuffer();
    let [drawn, white] = [0, 0];
    for (let at = 0; at < pixels.length; at += 4) {
        const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(at, at + 4);
        drawn += alpha;
        if (Math.min(red, green, blue) > NEARLY_WHITE) white += alpha;
    }
    return white > MOST_WHITE_SHARE * drawn ? GREY : 'white';
}

/** An upright, bounded JPEG without metadata. */
export async function toJpeg(image: Sharp): Promise<Buffer> {
    const { width, height, hasAlpha } = await image.metadata();
    const [short, long] = [Math.min(width, height), Math.max(width, height)];
    const side = Math.round(Math.min(Math.max(LONGEST_SIDE, (long * READABLE_SIDE) / short), LONGEST_STRIP));
    const background = hasAlpha ? await groundFor(image) : 'white';
    return image
        .autoOrient()
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background })
        .jpeg({ quality: 82 })
        .toBuffer();
}
