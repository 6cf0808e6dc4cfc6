import { writeFileSync } from 'node:fs';

import { type Engines, loadEngines } from '../../src/language/engines';
import { unpackModel } from '../../src/language/model';
import weights from '../../src/language/weights.json';
import { foldsOf, readRows, type Row } from './rows';
import { runTrials, scoreboardOf } from './scoreboard';
import { modelAsJson, tuneModel } from './tuneModel';

const FOLDS = 5;
const WEIGHTS_FILE = new URL('../../src/language/weights.json', import.meta.url);

const commands = new Map<string, (engines: Engines, rows: Row[]) => void>([
    ['score', (engines, rows) => console.table(scoreboardOf(runTrials(engines, unpackModel(weights), rows)))],
    [
        'validate',
        (engines, rows) => {
            const folds = foldsOf(rows, FOLDS);
            const trials = folds.flatMap(({ held, rest }) => runTrials(engines, tuneModel(engines, rest), held));
            console.table(scoreboardOf(trials));
        }
    ],
    ['tune', (engines, rows) => writeFileSync(WEIGHTS_FILE, `${modelAsJson(tuneModel(engines, rows))}\n`)]
]);

function fail(message: string): never {
    console.error(message);
    process.exit(1);
}

const [name = '', path] = process.argv.slice(2);
const command = commands.get(name);
if (!command || !path) fail(`Usage: tsx server/tools/language/main.ts ${[...commands.keys()].join('|')} TEXTS.jsonl`);
const engines = await loadEngines();
if (!engines.cld2) fail('This needs the optional `cld` package, which needs a C++ compiler to install.');
command(engines, readRows(path));
