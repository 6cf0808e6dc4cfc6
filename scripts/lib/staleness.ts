import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { globSync } from 'tinyglobby';

import { ROOT } from './processes';

interface Target {
    /** Its path in dist/. */
    output: string;
    inputs: string[];
    /** Makes inputs that are generated. */
    prepare?: () => Promise<void>;
    build: (path: string) => Promise<void>;
}

const SHARED_INPUTS = ['contract/src/**', 'scripts/lib/**', 'package.json', 'package-lock.json'];

export function fingerprint(folder: string, patterns: string[]): string {
    const hash = createHash('sha256');
    for (const file of globSync(patterns, { cwd: folder }).sort()) {
        hash.update(`${file}\0`).update(readFileSync(join(folder, file)));
    }
    return hash.digest('hex');
}

/** Compares contents, since a checkout or a copy sets times at will. */
export async function buildIfStale({ output, inputs, prepare, build }: Target): Promise<void> {
    const path = join(ROOT, 'dist', output);
    const stampFile = join(ROOT, 'dist', `.${output}.inputs`);
    const stampOfInputs = (): string => fingerprint(ROOT, [...SHARED_INPUTS, ...inputs]);
    if (existsSync(path) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stampOfInputs()) return;
    rmSync(stampFile, { force: true });
    await prepare?.();
    const stamp = stampOfInputs();
    await build(path);
    writeFileSync(stampFile, stamp);
}
