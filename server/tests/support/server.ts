import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Route, type RouteName, type RouteReply, routes } from '@quietword/contract';
import { MockAgent } from 'undici';

import { createFirstOperator } from '../../src/accounts/operators';
import { type AppOptions, buildApp } from '../../src/app';
import { drainerOf } from '../../src/cli/drain';
import { openDatabase } from '../../src/database/open';
import { type LanguageDetector, loadLanguageDetector } from '../../src/language/detector';
import { readSettings } from '../../src/settings';
import { createPostgresDatabase, onPostgres, openMemoryDatabase } from './databases';
import { pathOf, type Request, type Sender } from './requests';
import { dispatcherTo } from './webPushMock';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

let detector: Promise<LanguageDetector> | undefined;

function withoutNetwork() {
    const agent = new MockAgent();
    agent.disableNetConnect();
    return agent;
}

/**
 * The real server, listening, with rate limits off, on a database of its own: in memory, or in the test run's
 * PostgreSQL. Give DATABASE_URL to share another server's.
 */
export async function startServer(
    env: Record<string, string | undefined> = {},
    options: Partial<Pick<AppOptions, 'db' | 'logStream'>> = {}
) {
    const dataDir = mkdtempSync(join(tmpdir(), 'quietword-test-'));
    const settings = readSettings({
        PORT: '0',
        RATE_LIMIT: 'off',
        LOG_LEVEL: 'error',
        DATA_DIR: dataDir,
        DATABASE_URL: env.DATABASE_URL ?? (onPostgres ? await createPostgresDatabase() : undefined),
        ...env
    });
    const db = options.db ?? (await (settings.DATABASE_URL ? openDatabase(settings) : openMemoryDatabase()));
    // Loaded at the first text, since most test files write none.
    const detectLanguage: LanguageDetector = async (text, hint) =>
        (await (detector ??= loadLanguageDetector(() => {})))(text, hint);

    const webPushDispatcher = env.WEB_PUSH_MOCK_URL ? dispatcherTo(env.WEB_PUSH_MOCK_URL) : withoutNetwork();

    const { app, services } = await buildApp({ ...options, settings, db, detectLanguage, webPushDispatcher });
    const operator = await createFirstOperator(services);
    const drain = drainerOf(app);
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });

    async function call(sender: Sender, name: RouteName, request: Request = {}) {
        const response = await app.inject({
            method: routes[name].method,
            url: pathOf(name, request),
            headers: { ...(sender && { authorization: `Bearer ${sender.sessionToken}` }), ...request.headers },
            payload: request.body as object | undefined
        });
        const isJson = String(response.headers['content-type']).startsWith('application/json');
        const body: any = isJson ? response.json() : response.rawPayload;
        return { status: response.statusCode, headers: response.headers, body, error: body.error };
    }

    /** Like `call`, but gives the body, and throws unless it is a success that fits the contract. */
    async function ok<Name extends RouteName>(sender: Sender, name: Name, request?: Request) {
        const { status, body } = await call(sender, name, request);
        if (status >= 300) throw new Error(`${name} gave ${status}: ${JSON.stringify(body)}`);
        (routes[name] as Route).reply?.parse(body);
        return body as RouteReply<Name>;
    }

    async function close() {
        await drain();
        await db.destroy();
        rmSync(dataDir, { recursive: true, force: true });
    }

    return { app, services, db, settings, url, operator: operator!, call, ok, close };
}
