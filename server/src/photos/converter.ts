// A process of its own for a large or unusual picture, so that it can be stopped and its memory goes back at once.
// It takes a path and a format, and prints the JPEG.
import { readFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { READ_OPTIONS, toJpeg } from './jpeg';

const DRAWING_SIDE = 1080;

async function open(path: string, format: string): Promise<Sharp> {
    if (format === 'heic') {
        const { default: decode } = await import('heic-decode');
        const { width, height, data } = await decode({ buffer: await readFile(path) });
        return sharp(data, { raw: { width, height, channels: 4 } });
    }
    if (format !== 'svg') return sharp(path, READ_OPTIONS);
    // From bytes, a drawing has no folder, so it can't pull in the files beside it.
    const drawing = sharp(await readFile(path), READ_OPTIONS).resize(DRAWING_SIDE, DRAWING_SIDE, { fit: 'inside' });
    return sharp(await drawing.png().toBuffer());
}

const [path = '', format = ''] = process.argv.slice(2);
process.stdout.write(await toJpeg(await open(path, format)));
