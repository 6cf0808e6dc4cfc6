import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { HOUR_MS, limits } from '@quietword/contract';
import { glob } from 'tinyglobby';

import { freeBytes } from '../database/diskSpace';
import { isDiskFull } from '../database/engine';
import { ApiError } from '../http/errors';
import { notAnImage } from './formats';

import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

const ENVELOPE_BYTES = 16 * 1024;
/** Photos are refused first, and leave this much for ratings and chat. */
const RESERVED_BYTES = 256 * 1024 * 1024;

export const uploadOptions: FastifyMultipartBaseOptions = {
    limits: { files: 1, fileSize: limits.photoBytes, fields: 8, fieldSize: 1024, parts: 9 }
};

const folderIn = (dataDir: string): string => join(dataDir, 'uploads');

/** What the uploads under way may still write. */
let promisedBytes = 0;

function tooLarge(): ApiError {
    return new ApiError('too_large', { limit: limits.photoBytes });
}

async function save(request: FastifyRequest, path: string): Promise<void> {
    const { file } = (await request.file().catch(notAnImage)) ?? notAnImage();
    file.once('limit', () => file.destroy());
    const failure = await pipeline(file, createWriteStream(path, { mode: 0o600 })).catch((error: Error) => error);
    if (file.truncated) throw tooLarge();
    if (failure) throw isDiskFull(failure) ? new ApiError('storage_full') : notAnImage();
}

/**
 * Hands the request's first file to `use`, on disk, since a crowd's uploads would not fit in memory. An oversized one is
 * refused as soon as that shows, without reading the rest.
 */
export async function withUpload<Result>(
    request: FastifyRequest,
    dataDir: string,
    use: (path: string) => Promise<Result>
): Promise<Result> {
    const bytes = Number(request.headers['content-length'] ?? limits.photoBytes);
    if (bytes > limits.photoBytes + ENVELOPE_BYTES) throw tooLarge();
    await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
    const free = await freeBytes(dataDir);
    if (free - promisedBytes - bytes < RESERVED_BYTES) throw new ApiError('storage_full');

    const path = join(folderIn(dataDir), randomUUID());
    promisedBytes += bytes;
    try {
        await save(request, path).finally(() => (promisedBytes -= bytes));
        return await use(path);
    } finally {
        await rm(path, { force: true });
    }
}

/** What a killed process left behind. */
export async function deleteAbandonedUploads(dataDir: string): Promise<void> {
    for (const path of await glob('*', { cwd: folderIn(dataDir), absolute: true })) {
        const changedAt = await stat(path).then(({ mtimeMs }) => mtimeMs, Date.now);
        if (Date.now() - changedAt > HOUR_MS) await rm(path, { force: true });
    }
}
