import { fileURLToPath } from 'node:url';

import { startPushMocks } from '../../server/tests/support/pushMocks';
import { spawnStandIn } from '../../server/tests/support/spawnStandIn';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = process.env.WEB_DIR ?? `${ROOT}dist/web`;

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server on an in-memory database, serving the built web app and pushing to mocks of the push services. */
export async function startServer(settings: Record<string, string> = {}) {
    const mocks = await startPushMocks();
    const server = await spawnStandIn(ROOT, {
        ...mocks.env,
        WEB_DIR,
        OPERATOR_CONTACT: 'help@example.com',
        ...settings
    });
    return { ...server, pushes: mocks.pushes, mocks, stop: () => server.stop().then(mocks.close) };
}
