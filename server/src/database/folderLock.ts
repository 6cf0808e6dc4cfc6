import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type Unlock = () => Promise<void>;

export class FolderInUse extends Error {
    constructor(folder: string) {
        super(`${folder} is in use by another Quietword process. Stop that one, or set another DATA_DIR.`);
    }
}

async function listen(path: string): Promise<Server> {
    const server = createServer((socket) => socket.destroy()).unref();
    await once(server.listen(path), 'listening');
    return server;
}

async function isHeld(path: string): Promise<boolean> {
    const socket = connect(path);
    try {
        await once(socket, 'connect');
        return true;
    } catch (error) {
        return !['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
    } finally {
        socket.destroy();
    }
}

/** Each contender listens first and looks for others afterwards, so two can never both win. */
async function lockWithSocket(folder: string): Promise<Unlock> {
    const locks = join(folder, 'lock');
    const name = randomBytes(6).toString('hex');
    // A socket's path holds about 100 bytes, so the folder is reached through a short link.
    const shortcut = join(tmpdir(), `quietword-${name}`);
    await mkdir(locks, { recursive: true });
    await symlink(locks, shortcut);
    try {
        const server = await listen(join(shortcut, name));
        const unlock = async (): Promise<void> => {
            server.close();
            await rm(join(locks, name), { force: true });
        };
        for (const other of (await readdir(locks)).filter((entry) => entry !== name)) {
            if (await isHeld(join(shortcut, other))) {
                await unlock();
                throw new FolderInUse(folder);
            }
            await rm(join(locks, other), { force: true });
        }
        return unlock;
    } finally {
        await rm(shortcut);
    }
}

async function lockWithPipe(folder: string): Promise<Unlock> {
    const name = createHash('sha256').update(folder.toLowerCase()).digest('hex');
    const server = await listen(`\\\\.\\pipe\\quietword-${name}`).catch(() => Promise.reject(new FolderInUse(folder)));
    return async () => void server.close();
}

/** The lock is a listening socket, which the system closes when its process dies, however it dies. */
export async function lockFolder(folder: string): Promise<Unlock> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    return (process.platform === 'win32' ? lockWithPipe : lockWithSocket)(await realpath(folder));
}

export async function isLocked(folder: string): Promise<boolean> {
    if (!existsSync(folder)) return false;
    try {
        const unlock = await lockFolder(folder);
        await unlock();
        return false;
    } catch (error) {
        if (error instanceof FolderInUse) return true;
        throw error;
    }
}
