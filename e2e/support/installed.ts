import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base } from '@playwright/test';
import { execa } from 'execa';

import { freePort } from '../../server/tests/support/cluster';
import { PASSWORD } from './seed';
import { ROOT, WEB_DIR } from './server';

const operator = { email: 'operator@example.com', password: PASSWORD };

async function install() {
    const dataDir = mkdtempSync(join(tmpdir(), 'quietword-installed-'));
    const PORT = String(await freePort());
    const env = { PORT, DATA_DIR: dataDir, WEB_DIR, DATABASE_URL: '', SMTP_URL: '' };
    const run = (...args: string[]) =>
        execa(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', ...args], {
            cwd: ROOT,
            env: { ...env, OPERATOR_EMAIL: operator.email, OPERATOR_PASSWORD: operator.password }
        });
    let serving: ReturnType<typeof run> | undefined;

    return {
        url: `http://127.0.0.1:${PORT}`,
        operator,
        dataDir,
        run,
        start: () =>
            new Promise((started, failed) => {
                serving = run('serve');
                serving.stdout.on('data', (said) => String(said).includes('running at') && started(null));
                serving.catch(failed);
            }),
        async kill() {
            serving?.kill('SIGKILL');
            await serving?.catch(() => null);
        }
    };
}

/** `installed` is the command itself, with default settings and a database on disk. It is not started. */
export const test = base.extend<{ installed: Awaited<ReturnType<typeof install>> }>({
    async installed({}, use) {
        const installed = await install();
        await use(installed);
        await installed.kill();
        rmSync(installed.dataDir, { recursive: true });
    }
});
