import { execFile } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import sharp from 'sharp';

import { createFairQueue } from './fairQueue';
import { type Format, formatOf, isQuickToRead, notAnImage, SIGNATURE_BYTES } from './formats';
import { READ_OPTIONS, toJpeg } from './jpeg';

const CONVERSION_MS = 20_000;
const LARGEST_JPEG_BYTES = 16 * 1024 * 1024;

// Beside this module, whether that is the source or the bundle.
const CONVERTER = fileURLToPath(new URL(`converter${extname(import.meta.url)}`, import.meta.url));
const LOADER = CONVERTER.endsWith('.ts') ? ['--import', 'tsx'] : [];

// Two lines, so that a guest's photo, which the app has already shrunk, never waits for a huge one.
const inQuickLine = createFairQueue();
const inSlowLine = createFairQueue();

async function convertApart(path: string, format: Format): Promise<Buffer> {
    const { stdout } = await promisify(execFile)(process.execPath, [...LOADER, CONVERTER, path, format], {
        encoding: 'buffer',
        maxBuffer: LARGEST_JPEG_BYTES,
        timeout: CONVERSION_MS,
        killSignal: 'SIGKILL'
    });
    return stdout;
}

/** An uploaded file as the JPEG that is stored. */
export async function cleanPhoto(path: string, userId: string): Promise<Buffer> {
    const format = formatOf(await buffer(createReadStream(path, { end: SIGNATURE_BYTES })));
    const jpeg = (await isQuickToRead(path, format))
        ? inQuickLine(userId, () => toJpeg(sharp(path, READ_OPTIONS)))
        : inSlowLine(userId, () => convertApart(path, format));
    return jpeg.catch(notAnImage);
}
