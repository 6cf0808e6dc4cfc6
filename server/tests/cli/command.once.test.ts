import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { version } from '../../../package.json';
import { freePort } from '../support/cluster';

import type { AddressInfo } from 'node:net';

vi.setConfig({ testTimeout: 240_000 });

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'quietword-command-'));
afterAll(() => rmSync(folder, { recursive: true }));

function quietword(args: string[], settings = {}) {
    const env = { PORT: '0', DATA_DIR: join(folder, 'data'), WEB_DIR: folder, ...settings };
    return execa(process.execPath, ['--import', 'tsx', MAIN, ...args], {
        env,
        extendEnv: false,
        reject: false,
        forceKillAfterDelay: 14_000
    });
}

async function serve(settings = {}) {
    const child = quietword(['serve'], settings);
    let said = '';
    child.stdout.on('data', (chunk) => (said += chunk));
    const url = await vi.waitUntil(() => /running at (\S+)\n/.exec(said)?.[1], 120_000);
    return { child, said, url };
}

async function expectOneLine(run: ReturnType<typeof quietword>, words: RegExp, exitCode = 1) {
    const result = await run;
    const lines = result.stderr.split('\n').filter((line) => !line.includes('CLD2'));
    expect([result.exitCode, lines]).toEqual([exitCode, [expect.stringMatching(words)]]);
    return result;
}

test('--version, --help and wrong usage', async () => {
    expect((await quietword(['--version'])).stdout).toBe(version);
    expect((await quietword(['--help'])).stdout).toContain('quietword restore FILE');
    await expectOneLine(quietword(['serve', '--port', '80']), /no option --port/, 2);
    await expectOneLine(quietword(['backup']), /takes one FILE/, 2);
});

test('a bad setting, a missing file and an unreachable database each get one line', async () => {
    await expectOneLine(quietword(['serve'], { PORT: 'eighty' }), /^quietword: PORT: must be a whole number/);
    await expectOneLine(quietword(['restore', join(folder, 'missing')]), /no such file.*missing/);
    const DATABASE_URL = `postgres://me:secret@127.0.0.1:${await freePort()}/none`;
    const { stderr } = await expectOneLine(quietword(['serve'], { DATABASE_URL }), /DATABASE_URL cannot be reached/);
    expect(stderr).not.toContain('secret');
});

test('from a busy port, through a backup while serving and a drained stop, to a restored copy', async () => {
    const taken = createServer().listen(0, '127.0.0.1');
    await once(taken, 'listening');
    const PORT = String((taken.address() as AddressInfo).port);
    const { stdout } = await expectOneLine(quietword(['serve'], { PORT }), new RegExp(`Port ${PORT} is in use`));
    taken.close();
    const [, email, password] = /E-mail: +(\S+)\n +Password: (\S+)/.exec(stdout)!;
    const body = JSON.stringify({ email, password });
    const headers = { 'content-type': 'application/json' };

    const [file, DATA_DIR] = [join(folder, 'backup'), join(folder, 'copy')];
    const first = await serve();
    try {
        expect(first.said).not.toContain('Password');
        expect(first.said.match(/Pushes are off/g)).toHaveLength(1);
        await expectOneLine(quietword(['serve']), /in use by another Quietword process/);
        expect(await quietword(['backup', file])).toMatchObject({
            exitCode: 0,
            stderr: expect.stringContaining('100%')
        });
        expect(readdirSync(join(folder, 'data', 'snapshot'))).toEqual(['lock']);

        await once(connect(Number(new URL(first.url).port), '127.0.0.1'), 'connect');
        const slow = request(`${first.url}/api/v1/auth/signin`, {
            method: 'POST',
            headers: { ...headers, expect: '100-continue' }
        });
        await once(slow, 'continue');
        first.child.kill('SIGTERM');
        const isListening = () =>
            fetch(`${first.url}/api/v1/health`).then(
                ({ ok }) => ok,
                () => false
            );
        await expect.poll(isListening, { timeout: 20_000 }).toBe(false);
        const [response] = await once(slow.end(body), 'response');
        expect(response.resume().statusCode).toBe(200);
        expect((await first.child).exitCode).toBe(0);
    } finally {
        first.child.kill('SIGKILL');
    }

    expect((await quietword(['backup', `${file} of a stopped server`])).exitCode).toBe(0);
    await expectOneLine(quietword(['restore', file]), /holds data/);
    expect((await quietword(['restore', file], { DATA_DIR })).exitCode).toBe(0);
    const copy = await serve({ DATA_DIR });
    const signIn = fetch(`${copy.url}/api/v1/auth/signin`, { method: 'POST', headers, body });
    expect((await signIn.finally(() => copy.child.kill('SIGINT'))).status).toBe(200);
    expect((await copy.child).exitCode).toBe(0);

    const reset = await quietword(['reset-password'], { DATA_DIR });
    const renewed = { email, password: /Password: (\S+)/.exec(reset.stdout)![1] };
    const again = await serve({ DATA_DIR });
    onTestFinished(() => void again.child.kill('SIGKILL'));
    const post = async (path: string, body: string) =>
        (await fetch(`${again.url}/api/v1${path}`, { method: 'POST', headers, body })).status;
    expect([await post('/auth/signin', body), await post('/auth/signin', JSON.stringify(renewed))]).toEqual([401, 200]);

    await post('/auth/link', JSON.stringify({ email: 'sample@example.com' }));
    const link = async () =>
        /http\S+token=([\w-]+)/.exec((await quietword(['mail', 'Sample@Example.com'], { DATA_DIR })).stdout);
    const [, token] = await vi.waitUntil(link, 60_000);
    expect(await post('/auth/link/exchange', JSON.stringify({ token }))).toBe(200);
});
