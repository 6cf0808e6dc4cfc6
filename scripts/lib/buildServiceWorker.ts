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

/** Adds the service worker to an exported web app, with the list of the files that it keeps. */
export async function buildServiceWorker(folder: string): Promise<void> {
    const paths = globSync(KEPT, { cwd: folder }).map((file) => `/${file}`);
    await build({
        entryPoints: [join(ROOT, 'mobile/web/serviceWorker.ts')],
        outdir: folder,
        bundle: true,
        minify: true,
        define: { RELEASE: JSON.stringify(fingerprint(folder, KEPT)), APP_FILES: JSON.stringify(paths.sort()) }
    });
}
