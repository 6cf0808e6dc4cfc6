import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { glob } from 'tinyglobby';

import { buildCard } from './buildCard';
import { buildServiceWorker } from './buildServiceWorker';
import { checkForSafari } from './oldBrowsers';
import { ROOT, run } from './processes';
import { buildIfStale } from './staleness';

import type { Options } from 'execa';

const MOBILE = join(ROOT, 'mobile');
// Standard output stays clean for `npm pack` and `npm run bench -- --json`.
const IN_MOBILE: Options = {
    cwd: MOBILE,
    stdio: ['ignore', 2, 2],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' }
};

export async function buildWeb(): Promise<void> {
    await buildIfStale({
        output: 'web',
        inputs: ['client/src/**', 'mobile/*.{js,json,ts}', 'mobile/{app,assets,card,public,src,web}/**'],
        async prepare() {
            console.error('Building the web app. This takes about a minute.');
            await run(
                'npm',
                ['run', '--silent', '--no-global', '--prefix=.', '--if-present', 'prepare:web'],
                IN_MOBILE
            );
        },
        async build(path) {
            // A server that is running keeps the old build until the new one is whole.
            const exported = join(MOBILE, 'dist', 'web');
            await run('expo', ['export', '--platform', 'web', '--output-dir', exported], IN_MOBILE);
            for (const file of await glob('_expo/**/*.js', { cwd: exported })) {
                checkForSafari('15.4', file, await readFile(join(exported, file), 'utf8'));
            }
            await buildServiceWorker(exported);
            await buildCard(exported);
            await precompress(exported);
            await rm(path, { recursive: true, force: true });
            await mkdir(dirname(path), { recursive: true });
            await rename(exported, path);
        }
    });
}

/** No phone is needed: the bundles catch imports that only the web accepts. */
export async function exportPhoneBundles(): Promise<void> {
    // Hermes ships no compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    await run('expo', ['export', ...platforms, '--output-dir', 'dist/phones', ...bytecode], IN_MOBILE);
}

async function precompress(folder: string): Promise<void> {
    const files = await glob('**/*.{css,html,ico,js,json,svg,ttf,wasm}', { cwd: folder, absolute: true });
    await Promise.all(
        files.map(async (file) => {
            const content = await readFile(file);
            await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
            await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
        })
    );
}
