import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { startPushMocks } from '../../server/tests/support/pushMocks';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server on an in-memory database, serving the built web app and pushing to mocks of APNs and FCM. */
export async function startServer() {
    const mocks = await startPushMocks();
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/tests/support/standIn.ts'], {
        cwd: ROOT,
        env: { ...process.env, ...mocks.env, WEB_DIR: process.env.WEB_DIR ?? `${ROOT}dist/web` },
        stdio: ['pipe', 'pipe', 'inherit']
    });
    const exited = once(child, 'exit');
    const ready = await new Promise<{ url: string; operator: { email: string; password: string } }>(
        (resolve, reject) => {
            void exited.then(() => reject(new Error('The server stopped before it was ready.')));
            createInterface(child.stdout).on('line', (line) =>
                line.startsWith('{"url"') ? resolve(JSON.parse(line)) : console.error(line)
            );
        }
    );

    return {
        ...ready,
        pushes: mocks.pushes,
        async stop() {
            child.stdin.end();
            await exited;
            await mocks.close();
        }
    };
}
