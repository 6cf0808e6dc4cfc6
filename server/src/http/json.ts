import { invalid } from './errors';

import type { FastifyInstance } from 'fastify';

// The largest honest request, a questionnaire, has 3 levels and about 60 values.
const DEEPEST = 16;
const MOST_VALUES = 1000;

function checkShape(text: string): void {
    let depth = 0;
    let values = 0;
    let inString = false;
    for (let index = 0; index < text.length; index++) {
        const character = text[index];
        if (inString) {
            if (character === '\\') index++;
            else if (character === '"') inString = false;
        } else if (character === '"') {
            inString = true;
        } else if (character === '{' || character === '[') {
            if (++depth > DEEPEST) throw invalid({ field: '', reason: 'too_big', limit: DEEPEST }, 'nested too deeply');
        } else if (character === '}' || character === ']') {
            depth--;
        } else if (character === ',' && ++values > MOST_VALUES) {
            throw invalid({ field: '', reason: 'too_many', limit: MOST_VALUES }, 'too many values');
        }
    }
}

/** Refuses a shape that would be costly to build or to validate, before building it. */
export function parseJson(text: string): unknown {
    checkShape(text);
    try {
        return JSON.parse(text);
    } catch {
        throw invalid({ field: '', reason: 'not_allowed' }, 'not JSON');
    }
}

export function readJsonBodies(app: FastifyInstance): void {
    app.removeAllContentTypeParsers();
    // Clients label an empty POST in many ways, so the label is not held against them.
    app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text: string, done) => {
        try {
            done(null, text === '' ? undefined : parseJson(text));
        } catch (error) {
            done(error as Error);
        }
    });
}
