import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { domainToASCII } from 'node:url';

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

/** Left to the library, `straße.example` would become `strasse.example`, which is another domain. */
function onTheWire(address: string): string {
    return address.replace(/[^@]+$/, (domain) => domainToASCII(domain) || domain);
}

export function createMailer({ smtpUrl, mailFrom, dataDir }: MailSettings): Mailer {
    const defaults = { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } };
    // As an object, an address is never read as a list of them.
    const addressed = (mail: Mail): object => ({ ...mail, to: { name: '', address: onTheWire(mail.to) } });

    if (smtpUrl) {
        const timeouts = {
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS
        };
        const smtp = createTransport({ url: smtpUrl, pool: true, ...timeouts }, defaults);
        return { send: async (mail) => void (await smtp.sendMail(addressed(mail))), close: () => smtp.close() };
    }

    const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' }, defaults);
    const keep = mailFolder(join(dataDir, 'mail'));
    return {
        // The library would encode the text, and a link in it could then not be copied from the file.
        async send(mail) {
            const { message } = await composer.sendMail(addressed({ ...mail, text: '-' }));
            const [head = ''] = (message as Buffer).toString().split('\r\n\r\n');
            const text = mail.text.replace(/\r?\n/g, '\r\n');
            await keep(`${head.replace(/^(Content-Transfer-Encoding:).*/m, '$1 8bit')}\r\n\r\n${text}`);
        },
        close() {}
    };
}

async function mailFiles(folder: string): Promise<string[]> {
    const names = (await readdir(folder)).filter((name) => name.endsWith('.eml'));
    return names.sort().map((name) => join(folder, name));
}

/** The newest mail that was kept for want of an SMTP server, to anyone or to one address. */
export async function latestMail(dataDir: string, address?: string): Promise<string | null> {
    const files = await mailFiles(join(dataDir, 'mail')).catch(() => []);
    const wanted = address && onTheWire(address.trim().toLowerCase());
    for (const file of files.reverse()) {
        const mail = await readFile(file, 'utf8');
        if (!wanted || /^To:\s+<?([^\s>]+)/m.exec(mail)?.[1] === wanted) return mail;
    }
    return null;
}

/** Keeps the newest mails as files that only this user can read, since they hold sign-in links. */
function mailFolder(folder: string): (message: string) => Promise<void> {
    let written = 0;
    return async (message) => {
        const prunes = written++ % FILES_BETWEEN_PRUNES === 0;
        const file = join(folder, `${new Date().toISOString().replaceAll(':', '')}-${randomUUID().slice(0, 8)}`);
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFile(`${file}.part`, message, { mode: 0o600 });
        await rename(`${file}.part`, `${file}.eml`);
        if (!prunes) return;
        const old = (await mailFiles(folder)).slice(0, -KEPT_MAIL_FILES);
        await Promise.all(old.map((path) => rm(path, { force: true })));
    };
}
