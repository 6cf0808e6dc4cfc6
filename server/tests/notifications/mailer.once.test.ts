import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createMailer, KEPT_MAIL_FILES } from '../../src/notifications/mailer';

import type { AddressInfo } from 'node:net';

const mailFrom = 'Quietword <quietword@example.com>';
const mail = { to: 'ana@example.com', subject: '未読\r\nBcc: thief@example.com', text: 'مرحبا\n' };
let dataDir: string;
let folder: string;

beforeEach(async () => {
    dataDir = await mkdtemp(join(tmpdir(), 'quietword-mail-'));
    folder = join(dataDir, 'mail');
});
afterEach(() => rm(dataDir, { recursive: true }));

test('without SMTP, a mail is a private file, and its subject adds no header', async () => {
    await createMailer({ dataDir, mailFrom }).send({ ...mail, messageId: '<same@example.com>' });
    const [name] = await readdir(folder);
    const parsed = await simpleParser(await readFile(join(folder, name)));
    expect(name).toMatch(/\.eml$/);
    expect((await stat(join(folder, name))).mode & 0o077).toBe(0);
    expect(parsed).toMatchObject({ subject: '未読 Bcc: thief@example.com', text: mail.text, to: { text: mail.to } });
    expect([parsed.bcc, parsed.messageId]).toEqual([undefined, '<same@example.com>']);
});

test('only the newest files are kept', async () => {
    await mkdir(folder);
    for (let index = 0; index < KEPT_MAIL_FILES + 5; index++) await writeFile(join(folder, `2001-${index}.eml`), '');
    await createMailer({ dataDir, mailFrom }).send(mail);
    const names = await readdir(folder);
    expect(names).toHaveLength(KEPT_MAIL_FILES);
    expect(names.filter((name) => !name.startsWith('2001-'))).toHaveLength(1);
});

test('with SMTP_URL, mail goes to that server, signed in, and a refusal rejects', async () => {
    const received: unknown[] = [];
    const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onAuth: ({ username, password }, _session, done) => done(null, { user: `${username} ${password}` }),
        onRcptTo: ({ address }, _session, done) => done(address === mail.to ? null : new Error('No such user')),
        onData: async (stream, { user, envelope }, done) => {
            received.push([user, envelope.rcptTo.map(({ address }) => address), (await simpleParser(stream)).text]);
            done();
        }
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const smtpUrl = `smtp://me:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`;
    const mailer = createMailer({ dataDir, mailFrom, smtpUrl });
    await mailer.send(mail);
    await expect(mailer.send({ ...mail, to: 'nobody@example.com' })).rejects.toMatchObject({ responseCode: 550 });
    mailer.close();
    smtp.close();
    expect(received).toEqual([['me p@ss', [mail.to], mail.text]]);
    expect(await readdir(dataDir)).toEqual([]);
});
