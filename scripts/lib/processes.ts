import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

import type { Options } from 'execa';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program, or one that a package installed, and rejects when it fails. */
export async function run(program: string, args: string[], options: Options = {}): Promise<void> {
    await execa(program, args, { cwd: ROOT, preferLocal: true, stdio: 'inherit', ...options });
}

/** Lets a program take this process's place: it gets our signals, and we get its exit code. */
export async function handOver(program: string, args: string[], options: Options = {}): Promise<void> {
    const child = execa(program, args, {
        cwd: ROOT,
        stdio: 'inherit',
        reject: false,
        forceKillAfterDelay: false,
        ...options
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
    process.exitCode = (await child).exitCode ?? 1;
}
