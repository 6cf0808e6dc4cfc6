import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { globSync } from 'tinyglobby';

/** A function, a view, or a trigger with its function: one file in a feature's `sql` folder, named after it. */
export interface Routine {
    name: string;
    text: string;
    hash: string;
    /** Null for a `create or replace`, which a column or an index depends on. */
    dropStatement: string | null;
}

function read(path: string): Routine {
    const name = basename(path, '.sql');
    const text = readFileSync(path, 'utf8');
    const kind = new RegExp(`^create (function|view) ${name}\\b`, 'm').exec(text)?.[1];
    const withTriggers = /^create trigger /m.test(text) ? ' cascade' : '';
    const dropStatement = kind ? `drop ${kind} if exists ${name}${withTriggers}` : null;
    return { name, text, hash: createHash('sha256').update(text).digest('hex'), dropStatement };
}

/** Each comes after those that it names. */
function inOrder(routines: Routine[]): Routine[] {
    const seen = new Set<Routine>();
    function withNeeds(routine: Routine): Routine[] {
        if (seen.has(routine)) return [];
        seen.add(routine);
        const words = new Set(routine.text.replace(/--.*/g, '').match(/\w+/g));
        return [...routines.filter(({ name }) => words.has(name)).flatMap(withNeeds), routine];
    }
    return routines.flatMap(withNeeds);
}

// The folder above this module is `src` in a checkout. In the package it holds `dist`, where the build copies them.
const cwd = fileURLToPath(new URL('..', import.meta.url));

export const routines = inOrder(globSync('*/sql/*.sql', { cwd, absolute: true }).sort().map(read));
