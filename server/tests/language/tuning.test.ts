import { expect, it } from 'vitest';

import { loadEngines } from '../../src/language/engines';
import { unpackModel } from '../../src/language/model';
import { foldsOf } from '../../tools/language/rows';
import { runTrials, scoreboardOf } from '../../tools/language/scoreboard';
import { modelAsJson, tuneModel } from '../../tools/language/tuneModel';

const rowsOf = (lang, texts) => texts.map((text) => ({ lang, kind: 'short', text }));
const rows = [
    ...rowsOf('en', ['The soup was cold', 'We waited too long', 'Everyone was very kind', 'The bill is wrong']),
    ...rowsOf('de', ['Die Suppe war kalt', 'Wir haben lange gewartet', 'Alle waren freundlich', 'Das ist zu teuer']),
    ...rowsOf('ru', ['Суп был холодный', 'Мы долго ждали', 'Все были очень добры', 'Это слишком дорого'])
];

it('holds each row out once, and never tunes on a held row', () => {
    const folds = foldsOf(rows, 5);
    expect(folds.flatMap(({ held }) => held.map(({ text }) => text)).sort()).toEqual(
        rows.map(({ text }) => text).sort()
    );
    for (const { held, rest } of folds) expect(rest.filter((row) => held.includes(row))).toEqual([]);
});

it('weights errors by how common each hint is', () => {
    const trial = { detector: 'one', row: rows[4], milliseconds: 0.1 };
    const board = scoreboardOf([
        { ...trial, hint: 'de', weight: 0.7, wrong: false },
        { ...trial, hint: 'en', weight: 0.2, wrong: true },
        { ...trial, hint: 'ru', weight: 0.1, wrong: false }
    ]);
    expect(board.one).toMatchObject({ 'all %': 20, 'wrong hint %': 66.67, 'right hint %': 0, microseconds: 100 });
});

it('tunes weights that survive storing and overrule wrong hints', { timeout: 60_000 }, async () => {
    const engines = await loadEngines();
    const model = unpackModel(JSON.parse(modelAsJson(tuneModel(engines, rows))));
    const unseen = [
        ...rowsOf('de', ['Der Kaffee schmeckt wirklich hervorragend']),
        ...rowsOf('ru', ['Кофе здесь очень вкусный'])
    ];
    expect(scoreboardOf(runTrials(engines, model, unseen)).Quietword['all %']).toBe(0);
});
