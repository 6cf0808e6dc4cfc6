// The real server on an in-memory database, as a process of its own, for the app's tests and the browser tests.
import { createNoticeWorker } from '../../src/notifications/worker';
import { startServer } from './server';

const server = await startServer({ ...process.env, DATABASE_URL: undefined });
await server.services.detectLanguage('Loaded before the first rating has to wait for it', 'en');
const worker = createNoticeWorker(server.services);
worker.start();
server.services.jobs.start();

let stopping: Promise<void> | undefined;
const stop = () =>
    (stopping ??= worker
        .stop()
        .then(server.close)
        .finally(() => process.exit(0)));
process.on('SIGTERM', stop).on('SIGINT', stop);
process.stdin.on('end', stop).resume();

console.log(JSON.stringify({ url: server.url, operator: server.operator, dataDir: server.settings.DATA_DIR }));
