import { ApiError } from '../http/errors';

import type { Mail } from '../notifications/mailer';
import type { Services } from '../services';

// Less than the app waits for a reply.
const PATIENCE_MS = 8000;

/** Sends a mail that somebody is waiting for. One that is too slow may still arrive, and what it holds then works. */
export function mailNow({ mailer, log }: Services, mail: Mail): Promise<void> {
    return new Promise((resolve, reject) => {
        function fail(code?: string): void {
            log.warn({ code }, 'A link or a code could not be mailed');
            reject(new ApiError('mail_failed'));
        }
        const timer = setTimeout(fail, PATIENCE_MS, 'ETIMEDOUT').unref();
        mailer
            .send(mail)
            .then(resolve, (error: { code?: string }) => fail(error.code))
            .finally(() => clearTimeout(timer));
    });
}
