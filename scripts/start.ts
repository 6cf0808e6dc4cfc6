import './build';

import { handOver } from './lib/processes';

await handOver(process.execPath, ['dist/cli.js', 'serve', ...process.argv.slice(3)]);
