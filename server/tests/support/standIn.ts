// The real server on an in-memory database, as a process of its own, for the app's tests and the browser tests.
import { startServer } from './server';

const server = await startServer({ ...process.env, DATABASE_URL: undefined });
await server.services.detectLanguage('Loaded before the first rating has to wait for it', 'en');
server.services.jobs.start();

let stopping: Promise<void> | undefined;
const stop = () => (stopping ??= server.close().finally(() => process.exit(0)));
process.on('SIGTERM', stop).on('SIGINT', stop);
process.stdin.on('end', stop).resume();

console.log(JSON.stringify({ url: server.url, operator: server.operator, dataDir: server.settings.DATA_DIR }));
