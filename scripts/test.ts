import { join } from 'node:path';

import { ExecaError } from 'execa';

import { findBrowser } from './lib/browser';
import { buildWeb, exportPhoneBundles } from './lib/buildApp';
import { checkPackage } from './lib/checkPackage';
import { ROOT, run } from './lib/processes';

const inside = (folder: string): { cwd: string } => ({ cwd: join(ROOT, folder) });

const steps: Record<string, () => Promise<void>> = {
    format: () => run('prettier', ['--check', '.']),
    lint: () => run('eslint', ['--max-warnings', '0', '.']),
    async types() {
        for (const project of ['contract', 'client', 'server', 'server/demo/bar', 'mobile', 'mobile/web', 'scripts'])
            await run('tsc', ['--project', project]);
    },
    contract: () => run('vitest', ['run'], inside('contract')),
    client: () => run('vitest', ['run'], inside('client')),
    server: () => run('vitest', ['run'], inside('server')),
    mobile: () => run('vitest', ['run'], inside('mobile')),
    screens: () => run('jest', [], inside('mobile')),
    phones: exportPhoneBundles,
    async e2e() {
        await buildWeb();
        await run('playwright', ['test'], { ...inside('e2e'), env: { CHROME_PATH: await findBrowser() } });
    },
    package: checkPackage
};

const asked = process.argv.slice(3);
const unknown = asked.find((name) => !Object.hasOwn(steps, name));
if (unknown) {
    console.error(`There is no step "${unknown}". The steps are: ${Object.keys(steps).join(', ')}.`);
    process.exit(2);
}

const results: { name: string; passed: boolean; seconds: number }[] = [];
for (const [name, step] of Object.entries(steps)) {
    if (asked.length > 0 && !asked.includes(name)) continue;
    console.log(`\n=== ${name} ===`);
    const start = Date.now();
    const passed = await step().then(
        () => true,
        (error: unknown) => {
            console.error(error instanceof ExecaError ? error.message : error);
            return false;
        }
    );
    results.push({ name, passed, seconds: Math.round((Date.now() - start) / 1000) });
}

console.log();
for (const { name, passed, seconds } of results) console.log(`${passed ? 'ok    ' : 'FAILED'} ${name} (${seconds} s)`);
const failures = results.filter(({ passed }) => !passed).length;
console.log(`steps: ${results.length - failures} passed, ${failures} failed`);
process.exitCode = failures > 0 ? 1 : 0;
