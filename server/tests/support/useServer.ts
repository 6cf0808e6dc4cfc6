import { afterAll, beforeAll } from 'vitest';

import { startServer, type TestServer } from './server';

/** One server for a whole test file. It is filled in before the first test. */
export function useServer(...options: Parameters<typeof startServer>): TestServer {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startServer(...options)));
    afterAll(() => server.close?.());
    return server;
}
