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

function fingerprint(inputs: string[]): string {
    const hash = createHash('sha256');
    for (const file of globSync([...SHARED_INPUTS, ...inputs], { cwd: ROOT }).sort()) {
        hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
    }
    return hash.digest('hex');
}

/** Compares contents, since a checkout or a copy sets times at will. */
export async function buildIfStale({ output, inputs, prepare, build }: Target): Promise<void> {
    const path = join(ROOT, 'dist', output);
    const stampFile = join(ROOT, 'dist', `.${output}.inputs`);
    if (existsSync(path) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint(inputs)) return;
    rmSync(stampFile, { force: true });
    await prepare?.();
    const stamp = fingerprint(inputs);
    await build(path);
    writeFileSync(stampFile, stamp);
}
