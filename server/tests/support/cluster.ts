import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65534;

/** The folder of the newest installed PostgreSQL's programs. */
export function findPostgres(): string | undefined {
    const found = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : [])
        .filter((version) => Number(version) >= 15)
        .sort((a, b) => Number(b) - Number(a))
        .map((version) => join(VERSIONS, version, 'bin'))
        .find((folder) => existsSync(join(folder, 'initdb')));
    if (!found && process.env.CI === 'true') throw new Error(`CI needs PostgreSQL 15 or newer in ${VERSIONS}`);
    return found;
}

export async function freePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as { port: number };
    await once(server.close(), 'close');
    return port;
}

/** A throwaway cluster on a private port. Unless `durable`, it does not sync to disk. */
export async function startCluster({ durable = false } = {}) {
    const programs = findPostgres()!;
    const folder = mkdtempSync(join(tmpdir(), 'quietword-postgres-'));
    const data = join(folder, 'data');
    // PostgreSQL refuses to run as root.
    const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
    if (user) chownSync(folder, user.uid, user.gid);
    const run = (program: string, ...args: string[]) =>
        promisify(execFile)(join(programs, program), ['-D', data, ...args], { ...user, cwd: folder });

    const port = await freePort();
    const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300 ${durable ? '' : '-F'}`;
    const start = () => run('pg_ctl', '-w', '-t', '120', '-l', join(folder, 'log'), '-o', options, 'start');
    const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', '-w', '-m', mode, 'stop');

    await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
    await start();
    return {
        /** Of the `postgres` database. */
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start,
        stop,
        async remove() {
            await stop('immediate').catch(() => {});
            rmSync(folder, { recursive: true, force: true });
        }
    };
}
