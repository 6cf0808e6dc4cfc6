import { brotliDecompressSync } from 'node:zlib';

import type { Network } from './network';
import type { Spelling } from './spelling';

export interface Model {
    spelling: Spelling;
    withCld2: Network;
    withoutCld2: Network;
}

/** As in weights.json, where the spelling counts are Brotli in base64. */
export interface StoredModel extends Omit<Model, 'spelling'> {
    spelling: Omit<Spelling, 'counts'> & { counts: string };
}

export function unpackModel(stored: StoredModel): Model {
    const counts = brotliDecompressSync(Buffer.from(stored.spelling.counts, 'base64'));
    return { ...stored, spelling: { ...stored.spelling, counts } };
}
