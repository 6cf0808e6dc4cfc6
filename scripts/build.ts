import { buildWeb } from './lib/buildApp';
import { buildServer } from './lib/buildServer';

await buildServer();
await buildWeb();
