import { build } from 'esbuild';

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
                entryPoints: ['server/src/cli/main.ts'],
                outfile,
                bundle: true,
                platform: 'node',
                format: 'esm',
                target: 'node20',
                external: Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies })
            });
        }
    });
}
