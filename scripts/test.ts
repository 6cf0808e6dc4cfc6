import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { execa, ExecaError, type Options } from 'execa';
import pLimit from 'p-limit';

import { findBrowser } from './lib/browser';
import { buildWeb, exportPhoneBundles } from './lib/buildApp';
import { checkImports } from './lib/checkImports';
import { checkPackage } from './lib/checkPackage';
import { ROOT } from './lib/processes';

const PROJECTS = ['contract', 'client', 'server', 'server/demo/bar', 'mobile', 'mobile/web', 'scripts', 'bench'];

const asked = process.argv.slice(3);

/** Steps run side by side, so each program's output is printed in one piece when it ends. */
async function run(program: string, args: string[], folder = '.', env: Options['env'] = {}): Promise<void> {
    const stdio = asked.length === 1 ? 'inherit' : 'pipe';
    const options = { cwd: join(ROOT, folder), env, preferLocal: true, all: true, reject: false } as const;
    const { all, failed } = await execa(program, args, { ...options, stdout: stdio, stderr: stdio, stdin: 'ignore' });
    if (all) console.log(`\n=== ${program} in ${folder} ===\n${all}`);
    if (failed) throw new Error(`${program} ${args.join(' ')} failed in ${folder}`);
}

let building: Promise<void> | undefined;
const built = (): Promise<void> => (building ??= buildWeb());

// The longest come first, so that they all end at about the same time.
const steps: Record<string, () => Promise<void>> = {
    async e2e() {
        await built();
        await run('playwright', ['test'], 'e2e', { CHROME_PATH: await findBrowser() });
    },
    server: () => run('vitest', ['run'], 'server'),
    format: () => run('prettier', ['--check', '.']),
    lint: () => run('eslint', ['--max-warnings', '0', '.']).then(checkImports),
    async types() {
        await run('tsx', ['server/tools/tableTypes.ts', '--check']);
        for (const project of PROJECTS) await run('tsc', ['--project', project]);
    },
    screens: () => run('jest', [], 'mobile'),
    phones: exportPhoneBundles,
    package: () => built().then(checkPackage),
    client: () => run('vitest', ['run'], 'client'),
    contract: () => run('vitest', ['run'], 'contract'),
    mobile: () => run('vitest', ['run'], 'mobile')
};

const unknown = asked.find((name) => !Object.hasOwn(steps, name));
if (unknown) {
    console.error(`There is no step "${unknown}". The steps are: ${Object.keys(steps).join(', ')}.`);
    process.exit(2);
}

const chosen = Object.entries(steps).filter(([name]) => asked.length === 0 || asked.includes(name));
// Most steps have two workers of their own.
const results = await pLimit(Math.max(2, Math.floor(availableParallelism() / 2))).map(chosen, async ([name, step]) => {
    const start = Date.now();
    const passed = await step().then(
        () => true,
        (error: unknown) => {
            console.error(error instanceof ExecaError ? error.message : error);
            return false;
        }
    );
    return { name, passed, seconds: Math.round((Date.now() - start) / 1000) };
});

console.log();
for (const { name, passed, seconds } of results) console.log(`${passed ? 'ok    ' : 'FAILED'} ${name} (${seconds} s)`);
const failures = results.filter(({ passed }) => !passed).length;
console.log(`steps: ${results.length - failures} passed, ${failures} failed`);
process.exitCode = failures > 0 ? 1 : 0;
