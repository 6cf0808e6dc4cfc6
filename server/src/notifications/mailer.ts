import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport } from 'nodemailer';

export interface Mail {
    to: string;
    subject: string;
    text: string;
    /** Random unless given. */
    messageId?: string;
}

export interface Mailer {
    /** Rejects when the mail was not taken. The error may quote the address, so log only its `code`. */
    send(mail: Mail): Promise<void>;
    close(): void;
}

interface MailSettings {
    smtpUrl?: string;
    mailFrom: string;
    dataDir: string;
}

export const KEPT_MAIL_FILES = 2000;
const FILES_BETWEEN_PRUNES = 100;
const SMTP_TIMEOUT_MS = 20_000;

export function createMailer({ smtpUrl, mailFrom, dataDir }: MailSettings): Mailer {
    const defaults = { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } };
    // As an object, an address is never read as a list of them.
    const addressed = (mail: Mail): object => ({ ...mail, to: { name: '', address: mail.to } });

    if (smtpUrl) {
        const timeouts = { connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS };
        const smtp = createTransport({ url: smtpUrl, pool: true, ...timeouts }, defaults);
        return { send: async (mail) => void (await smtp.sendMail(addressed(mail))), close: () => smtp.close() };
    }

    const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' }, defaults);
    const keep = mailFolder(join(dataDir, 'mail'));
    return { send: async (mail) => keep((await composer.sendMail(addressed(mail))).message as Buffer), close() {} };
}

/** Keeps the newest mails as files that only this user can read, since they hold sign-in links. */
function mailFolder(folder: string): (message: Buffer) => Promise<void> {
    let written = 0;
    return async (message) => {
        const prunes = written++ % FILES_BETWEEN_PRUNES === 0;
        const file = join(folder, `${new Date().toISOString().replaceAll(':', '')}-${randomUUID().slice(0, 8)}`);
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFile(`${file}.part`, message, { mode: 0o600 });
        await rename(`${file}.part`, `${file}.eml`);
        if (!prunes) return;
        const names = (await readdir(folder)).filter((name) => name.endsWith('.eml')).sort();
        await Promise.all(names.slice(0, -KEPT_MAIL_FILES).map((name) => rm(join(folder, name), { force: true })));
    };
}
