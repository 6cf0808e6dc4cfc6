import { buffer } from 'node:stream/consumers';

import { limits } from '@quietword/contract';

import { ApiError } from '../http/errors';
import { notAnImage } from './cleaning';

import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

const ENVELOPE_BYTES = 16 * 1024;

export const uploadOptions: FastifyMultipartBaseOptions = {
    limits: { files: 1, fileSize: limits.photoBytes, fields: 8, fieldSize: 1024, parts: 9 }
};

function tooLarge(): ApiError {
    return new ApiError('too_large', { limit: limits.photoBytes });
}

/** The request's first file. An oversized one is refused as soon as that shows, without reading the rest. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
    if (Number(request.headers['content-length']) > limits.photoBytes + ENVELOPE_BYTES) throw tooLarge();
    const { file } = (await request.file().catch(notAnImage)) ?? notAnImage();
    file.once('limit', () => file.destroy());
    const bytes = await buffer(file).catch(() => null);
    if (file.truncated) throw tooLarge();
    return bytes ?? notAnImage();
}
