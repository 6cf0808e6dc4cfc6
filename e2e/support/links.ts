import { latestMail } from '../../server/src/notifications/mailer';

import type { Server } from './server';

/** The sign-in link in the latest mail to this address. */
export async function mailedLink({ dataDir }: Server, email: string) {
    return (await latestMail(dataDir, email))!.match(/http\S+\/link\?\S+/)![0];
}

/** The code in the latest mail to this address. */
export async function mailedCode({ dataDir }: Server, email: string) {
    return (await latestMail(dataDir, email))!.match(/^\d{6}(?=\r)/m)![0];
}
