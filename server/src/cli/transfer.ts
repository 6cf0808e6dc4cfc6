import { accessSync, constants } from 'node:fs';
import { dirname } from 'node:path';

import { backUp } from '../backup/backup';
import { restore } from '../backup/restore';
import { openEmbedded, openEmbeddedOrCopy } from '../database/embedded';
import { connect } from '../database/open';
import { openPostgres } from '../database/postgres';

import type { Progress } from '../backup/format';
import type { Settings } from '../settings';

const PERCENT_STEP = 10;

/** Whole lines, so that it reads as well in a log as in a terminal. */
function printProgress(): Progress {
    let next = PERCENT_STEP;
    return (done, all) => {
        const percent = Math.floor((100 * done) / all);
        if (percent < next) return;
        next = percent + PERCENT_STEP - (percent % PERCENT_STEP);
        console.error(`${percent}% (${done} of ${all} rows)`);
    };
}

export async function transfer(command: 'backup' | 'restore', file: string, settings: Settings): Promise<void> {
    // A mistyped path is reported before a database is made for it.
    if (command === 'backup') accessSync(dirname(file), constants.W_OK);
    else accessSync(file, constants.R_OK);

    const { DATABASE_URL, DATA_DIR } = settings;
    const openFolder = command === 'backup' ? openEmbeddedOrCopy : openEmbedded;
    // Not migrated: a backup changes nothing, and a restore starts from the backup's own schema.
    const db = connect(DATABASE_URL ? openPostgres(DATABASE_URL, 1) : await openFolder(DATA_DIR));
    try {
        if (command === 'backup') console.log(`Wrote ${await backUp(db, file, printProgress())} rows to ${file}`);
        else console.log(`Restored ${await restore(db, file, printProgress())} rows from ${file}`);
    } finally {
        await db.destroy();
    }
}
