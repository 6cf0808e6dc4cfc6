import { randomUUID } from 'node:crypto';

import { simpleParser } from 'mailparser';
import { expect, vi } from 'vitest';

import { latestMail } from '../../src/notifications/mailer';

import type { Sender } from '../support/requests';
import type { TestServer } from '../support/server';

export const newEmail = () => `${randomUUID()}@example.com`;

export async function mailTo(server: TestServer, email: string) {
    return simpleParser(await vi.waitUntil(() => latestMail(server.settings.DATA_DIR, email), 10_000));
}

export async function mailedLink(server: TestServer, body: { email: string; [field: string]: unknown }) {
    const { status } = await server.call(null, 'requestLink', { body, headers: { host: 'elsewhere.example' } });
    expect(status).toBe(202);
    const mail = await mailTo(server, body.email);
    const url = new URL(/https?:\S+/.exec(mail.text!)![0]);
    return { mail, url, token: url.searchParams.get('token')! };
}

export async function mailedCode(server: TestServer, sender: Sender, email: string) {
    await server.ok(sender, 'requestEmailCode', { body: { email } });
    return /\d{6}/.exec((await mailTo(server, email)).subject!)![0];
}

/** An account whose address is unconfirmed, once the code that signing up mails has arrived. */
export async function signUp(server: TestServer, fields = {}) {
    const body = {
        email: newEmail(),
        password: 'sample password',
        displayName: 'Ana Ruiz',
        role: 'consumer',
        ...fields
    };
    const session = await server.ok(null, 'signUp', { body });
    const code = /\d{6}/.exec((await mailTo(server, body.email)).subject!)![0];
    return { ...body, ...session, id: session.user.id, code };
}
