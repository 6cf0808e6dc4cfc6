import { buildWeb } from './lib/buildApp';
import { handOver } from './lib/processes';

if (!process.env.WEB_DIR) await buildWeb();
await handOver(process.execPath, ['--import', 'tsx', 'server/demo/main.ts']);
