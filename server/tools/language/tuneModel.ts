import { brotliCompressSync } from 'node:zlib';

import { countSpelling } from './countSpelling';
import { examplesOf } from './examples';
import { seededRandom } from './random';
import { trainNetwork } from './trainNetwork';

import type { Engines } from '../../src/language/engines';
import type { Model, StoredModel } from '../../src/language/model';
import type { Network } from '../../src/language/network';
import type { Row } from './rows';

export function tuneModel(engines: Engines, rows: Row[]): Model {
    const languages = [...new Set(rows.map(({ lang }) => lang))].sort();
    const networkFor = (available: Engines): Network => {
        const random = seededRandom();
        return trainNetwork(examplesOf(available, rows, languages, random), languages.length, random);
    };
    return {
        spelling: countSpelling(rows, languages),
        withCld2: networkFor(engines),
        withoutCld2: networkFor({ ...engines, cld2: null })
    };
}

export function modelAsJson(model: Model): string {
    const counts = brotliCompressSync(model.spelling.counts).toString('base64');
    const stored: StoredModel = { ...model, spelling: { ...model.spelling, counts } };
    return JSON.stringify(stored, (_key, value: unknown) =>
        typeof value === 'number' ? Number(value.toFixed(3)) : value
    );
}
