import { cp, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { build } from 'esbuild';
import { glob } from 'tinyglobby';

import manifest from '../../package.json';
import { ROOT } from './processes';
import { buildIfStale } from './staleness';

export async function buildServer(): Promise<void> {
    await buildIfStale({
        output: 'cli.js',
        inputs: ['server/src/**'],
        async build(outfile) {
            await build({
                absWorkingDir: ROOT,
                entryPoints: { cli: 'server/src/cli/main.ts', converter: 'server/src/photos/converter.ts' },
                outdir: dirname(outfile),
                bundle: true,
                platform: 'node',
                format: 'esm',
                target: 'node20',
                external: Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies })
            });
            const [sql, cities] = ['sql', 'cities'].map((name) => join(dirname(outfile), name)) as [string, string];
            await Promise.all([sql, cities].map((folder) => rm(folder, { recursive: true, force: true })));
            await cp(join(ROOT, 'server/src/geocoding/cities'), cities, { recursive: true });
            for (const file of await glob('server/src/*/sql/*.sql', { cwd: ROOT, absolute: true })) {
                await cp(file, join(sql, basename(file)));
            }
        }
    });
}
