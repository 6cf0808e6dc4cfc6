import type { Callers } from './accounts/callers';
import type { Db } from './database/tables';
import type { Limiter } from './http/rateLimits';
import type { Jobs } from './jobs/worker';
import type { LanguageDetector } from './language/detector';
import type { Live } from './live/events';
import type { Mailer } from './notifications/mailer';
import type { Settings } from './settings';
import type { FastifyBaseLogger } from 'fastify';
import type { Dispatcher } from 'undici';

/** What every feature is given. */
export interface Services {
    db: Db;
    settings: Settings;
    log: FastifyBaseLogger;
    callers: Callers;
    live: Live;
    limiter: Limiter;
    jobs: Jobs;
    mailer: Mailer;
    /** The way to the browsers' push services, in place of undici's own. */
    webPushDispatcher?: Dispatcher;
    detectLanguage: LanguageDetector;
    /** The address for links, without a trailing slash. */
    publicUrl: () => string;
}
