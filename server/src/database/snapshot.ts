import { constants } from 'node:fs';
import { copyFile, mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { glob } from 'tinyglobby';

import { isLocked, lockFolder } from './folderLock';

const MOST_TRIES = 5;
const CONTROL_FILE = 'global/pg_control';

const snapshotFolder = (dataDir: string): string => join(dataDir, 'snapshot');

/** While one is being taken, the server must not checkpoint, which would recycle the log that the copy needs. */
export const isTakingSnapshot = (dataDir: string): Promise<boolean> => isLocked(snapshotFolder(dataDir));

async function copyFiles(from: string, to: string, pattern: string, ignore: string[] = []): Promise<void> {
    for (const file of await glob(pattern, { cwd: from, ignore, dot: true })) {
        await copyFile(join(from, file), join(to, file), constants.COPYFILE_FICLONE).catch(
            (error: NodeJS.ErrnoException) => {
                // The log tells why a file went meanwhile.
                if (error.code !== 'ENOENT') throw error;
            }
        );
    }
}

/**
 * As PostgreSQL's own base backups do: the tables are copied while they change, and the log after them. Opening the
 * copy replays the log from the last checkpoint, which mends every page. False if there was a checkpoint meanwhile.
 */
async function copyWhileRunning(from: string, to: string): Promise<boolean> {
    await rm(to, { recursive: true, force: true });
    const control = await readFile(join(from, CONTROL_FILE));
    for (const folder of await glob('**', { cwd: from, onlyDirectories: true })) {
        await mkdir(join(to, folder), { recursive: true, mode: 0o700 });
    }
    await copyFiles(from, to, '**', ['pg_wal/**']);
    await copyFiles(from, to, 'pg_wal/**');
    return control.equals(await readFile(join(from, CONTROL_FILE)));
}

/** Copies the embedded database of a running server, without holding it up. `remove` deletes the copy. */
export async function takeSnapshot(dataDir: string): Promise<{ folder: string; remove: () => Promise<void> }> {
    const unlock = await lockFolder(snapshotFolder(dataDir));
    const folder = join(snapshotFolder(dataDir), 'database');
    const remove = (): Promise<void> => rm(folder, { recursive: true, force: true }).finally(unlock);
    try {
        for (let tries = 0; tries < MOST_TRIES; tries++) {
            if (await copyWhileRunning(join(dataDir, 'database'), folder)) return { folder, remove };
        }
        throw new Error('The database kept changing under the copy. Try again, or stop the server first.');
    } catch (error) {
        await remove();
        throw error;
    }
}
