import { emailInput } from '@quietword/contract';

import { resetOperatorPassword } from '../accounts/operators';
import { openDatabase } from '../database/open';
import { latestMail } from '../notifications/mailer';

import type { Settings } from '../settings';

function readAddress(typed: string | undefined): string | undefined {
    const { success, data } = emailInput.optional().safeParse(typed);
    if (!success) throw new Error(`"${typed}" is not an e-mail address.`);
    return data;
}

export async function showMail({ DATA_DIR }: Settings, address?: string): Promise<void> {
    const mail = await latestMail(DATA_DIR, readAddress(address));
    if (mail === null) throw new Error(`${DATA_DIR} holds no mail${address ? ` to ${address}` : ''}.`);
    console.log(mail);
}

export async function resetPassword(settings: Settings, address?: string): Promise<void> {
    const { OPERATOR_PASSWORD, DATABASE_URL } = settings;
    const wanted = { email: readAddress(address), password: OPERATOR_PASSWORD };
    const db = await openDatabase(settings);
    const { email, password } = await resetOperatorPassword(db, wanted).finally(() => db.destroy());
    console.log(`E-mail:   ${email}\nPassword: ${OPERATOR_PASSWORD ? 'as in OPERATOR_PASSWORD' : password}`);
    if (DATABASE_URL) console.log('Restart the running servers, so that they forget the old sessions at once.');
}
