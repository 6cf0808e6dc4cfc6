import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Server } from './server';

/** The sign-in link in the latest mail to this address. */
export async function mailedLink({ dataDir }: Server, email: string) {
    const folder = join(dataDir, 'mail');
    const names = (await readdir(folder)).filter((name) => name.endsWith('.eml')).sort();
    const mails = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
    const mail = mails.findLast((text) => text.includes(email))!;
    return mail
        .replaceAll('=\r\n', '')
        .replaceAll('=3D', '=')
        .match(/http\S+\/link\?\S+/)![0];
}
