import { join } from 'node:path';

import { build } from 'esbuild';
import { globSync } from 'tinyglobby';

import { ROOT } from './processes';
import { fingerprint } from './staleness';

// Left out: the scanner, since redeeming needs the server anyway, Paper's unused icons, and Inter's other scripts.
const KEPT = [
    'index.html',
    'favicon.ico',
    '_expo/**/*.js',
    'assets/**/{Ionicons*,*.png}',
    'inter/wght.css',
    'inter/*/inter-latin-wght-*'
];

/** Adds the two workers to an exported web app: the one for pushes, and the one that keeps these files. */
export async function buildServiceWorker(folder: string): Promise<void> {
    const paths = globSync(KEPT, { cwd: folder }).map((file) => `/${file}`);
    await build({
        entryPoints: ['serviceWorker.ts', 'pushWorker.ts'].map((file) => join(ROOT, 'mobile/web', file)),
        outdir: folder,
        bundle: true,
        minify: true,
        target: 'safari15',
        define: { RELEASE: JSON.stringify(`app-${fingerprint(folder, KEPT)}`), APP_FILES: JSON.stringify(paths.sort()) }
    });
}
