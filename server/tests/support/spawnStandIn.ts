import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

interface Ready {
    url: string;
    operator: { email: string; password: string };
    dataDir: string;
}

/** Runs standIn.ts of the checkout at `root`, until `stop` or the end of this process. */
export async function spawnStandIn(root: string, settings: Record<string, string> = {}) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/tests/support/standIn.ts'], {
        cwd: root,
        env: { ...process.env, ...settings },
        stdio: ['pipe', 'pipe', 'inherit']
    });
    const exited = once(child, 'exit');
    const ready = await new Promise<Ready>((resolve, reject) => {
        void exited.then(() => reject(new Error('The server stopped before it was ready.')));
        createInterface(child.stdout).on('line', (line) =>
            line.startsWith('{"url"') ? resolve(JSON.parse(line)) : console.error(line)
        );
    });
    return {
        ...ready,
        async stop() {
            child.stdin.end();
            await exited;
        }
    };
}
