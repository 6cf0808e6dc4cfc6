import { primaryLanguage } from '@quietword/contract';

import { tagText } from '../../src/language/chooser';
import { sampleOf } from '../../src/language/sample';
import { pick, seededRandom } from './random';
import { hintsFor, type Row } from './rows';

import type { Engines } from '../../src/language/engines';
import type { Model } from '../../src/language/model';

export interface Trial {
    detector: string;
    row: Row;
    hint: string;
    weight: number;
    wrong: boolean;
    milliseconds: number;
}

const GROUPS: Record<string, (trial: Trial) => boolean> = {
    'all %': () => true,
    'short %': ({ row }) => row.kind === 'short',
    'wrong hint %': ({ row, hint }) => hint !== row.lang,
    'right hint %': ({ row, hint }) => hint === row.lang,
    'English on English %': ({ row, hint }) => row.lang === 'en' && hint === 'en'
};

export function runTrials(engines: Engines, model: Model, rows: Row[]): Trial[] {
    const withoutCld2 = { ...engines, cld2: null };
    const detectors: Record<string, (text: string, hint: string) => string> = {
        Quietword: (text, hint) => tagText(engines, model, text, hint),
        'Quietword without CLD2': (text, hint) => tagText(withoutCld2, model, text, hint),
        'CLD2 with the hint': (text, hint) => engines.cld2?.ask(sampleOf(text), hint).language ?? hint
    };
    return Object.entries(detectors).flatMap(([detector, detect]) => {
        const random = seededRandom();
        return rows.flatMap((row) =>
            hintsFor(row, pick(rows, random)).map(({ hint, weight }) => {
                const start = performance.now();
                const wrong = primaryLanguage(detect(row.text, hint)) !== row.lang;
                return { detector, row, hint, weight, wrong, milliseconds: performance.now() - start };
            })
        );
    });
}

function meanOf(trials: Trial[], valueOf: (trial: Trial) => number): number {
    const total = trials.reduce((sum, { weight }) => sum + weight, 0);
    return Number((trials.reduce((sum, trial) => sum + trial.weight * valueOf(trial), 0) / total).toFixed(2));
}

/** For each detector, its error in each group of trials and its mean time. */
export function scoreboardOf(trials: Trial[]): Record<string, Record<string, number>> {
    const detectors = [...new Set(trials.map(({ detector }) => detector))];
    return Object.fromEntries(
        detectors.map((detector) => {
            const own = trials.filter((trial) => trial.detector === detector);
            const errors = Object.entries(GROUPS).map(([group, belongs]) => [
                group,
                meanOf(own.filter(belongs), ({ wrong }) => (wrong ? 100 : 0))
            ]);
            const microseconds = Math.round(meanOf(own, ({ milliseconds }) => milliseconds * 1000));
            return [detector, { ...Object.fromEntries(errors), microseconds }];
        })
    );
}
