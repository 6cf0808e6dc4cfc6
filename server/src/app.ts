import { limits } from '@quietword/contract';
import Fastify, { type FastifyInstance } from 'fastify';

import { createCallers } from './accounts/callers';
import { accountRoutes } from './accounts/routes';
import { siteRoutes } from './accounts/siteRoutes';
import { cardRoutes } from './cards/routes';
import { chatRoutes } from './chat/routes';
import { socketRoutes } from './chat/socketRoutes';
import { TIDY_EVERY_MS, tidyEmbedded } from './database/tidy';
import { feedbackRoutes } from './feedback/routes';
import { toFeedback } from './feedback/view';
import { geocodingRoutes } from './geocoding/routes';
import { createApi } from './http/api';
import { sendError } from './http/errors';
import { readJsonBodies } from './http/json';
import { loggerOptions, type LogStream } from './http/logging';
import { createLimiter, forgetOldAttempts, noLimits } from './http/rateLimits';
import { serveWebApp, setBrowserRules } from './http/web';
import { createJobs } from './jobs/worker';
import { createLive } from './live/events';
import { noPeers, type Peers } from './live/news';
import { joinPeers } from './live/peers';
import { moderationRoutes } from './moderation/routes';
import { createMailer } from './notifications/mailer';
import { alertRoutes } from './notifications/routes';
import { photoRoutes } from './photos/routes';
import { placeRoutes } from './places/routes';
import { reportRoutes } from './reports/routes';
import { rewardRoutes } from './rewards/routes';
import { publicUrlOf, type Settings } from './settings';
import { spotRoutes } from './spots/routes';
import { teamRoutes } from './teams/routes';
import { translationRoutes } from './translation/routes';

import type { Db } from './database/tables';
import type { LanguageDetector } from './language/detector';
import type { Services } from './services';
import type { AddressInfo } from 'node:net';

export interface AppOptions extends Pick<Services, 'webPushDispatcher'> {
    settings: Settings;
    /** From `openDatabase`. Whoever opened it destroys it, after closing the app. */
    db: Db;
    detectLanguage: LanguageDetector;
    logStream?: LogStream;
}

const AREAS = [
    siteRoutes,
    accountRoutes,
    placeRoutes,
    geocodingRoutes,
    photoRoutes,
    feedbackRoutes,
    chatRoutes,
    rewardRoutes,
    reportRoutes,
    moderationRoutes,
    teamRoutes,
    alertRoutes,
    spotRoutes,
    cardRoutes,
    translationRoutes,
    socketRoutes
];

// Long enough for a photo over one bar of signal.
const REQUEST_TIMEOUT_MS = 180_000;

function createServices(app: FastifyInstance, options: AppOptions, peers: Peers): Services {
    const { settings, db, detectLanguage, webPushDispatcher } = options;
    return {
        db,
        settings,
        detectLanguage,
        webPushDispatcher,
        log: app.log,
        callers: createCallers(db, peers),
        live: createLive(db, peers, app.log, toFeedback),
        limiter: settings.RATE_LIMIT ? createLimiter(db) : noLimits,
        jobs: createJobs(db, app.log),
        mailer: createMailer({
            smtpUrl: settings.SMTP_URL,
            mailFrom: settings.MAIL_FROM ?? `Quietword <quietword@${new URL(publicUrlOf(settings)).hostname}>`,
            dataDir: settings.DATA_DIR
        }),
        publicUrl: () => publicUrlOf(settings, settings.PORT || (app.server.address() as AddressInfo | null)?.port)
    };
}

/** Builds the server without listening. */
export async function buildApp(options: AppOptions): Promise<{ app: FastifyInstance; services: Services }> {
    const { settings, db } = options;
    const app = Fastify({
        logger: loggerOptions(settings, options.logStream),
        bodyLimit: limits.bodyBytes,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: settings.TRUST_PROXY,
        frameworkErrors: sendError
    });
    app.setErrorHandler(sendError);
    readJsonBodies(app);
    await setBrowserRules(app, settings);

    const peers = settings.DATABASE_URL ? await joinPeers(settings.DATABASE_URL, app.log) : noPeers;
    const services = createServices(app, options, peers);
    app.addHook('onClose', async () => {
        await services.jobs.stop();
        await peers.leave();
        services.mailer.close();
    });

    services.jobs.every('forget attempts', 10 * 60_000, () => forgetOldAttempts(db));
    if (!settings.DATABASE_URL)
        services.jobs.everyHere('tidy database', TIDY_EVERY_MS, () => tidyEmbedded(db, settings.DATA_DIR));

    const api = createApi(app, services);
    for (const area of AREAS) await area(api, services);
    await serveWebApp(app, settings);
    return { app, services };
}
