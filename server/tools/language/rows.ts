import { readFileSync } from 'node:fs';

import { z } from 'zod';

const rowSchema = z.object({ lang: z.string().regex(/^[a-z]{2,3}$/), kind: z.string(), text: z.string() });

export type Row = z.infer<typeof rowSchema>;

export interface WeightedHint {
    hint: string;
    weight: number;
}

export function readRows(path: string): Row[] {
    const lines = readFileSync(path, 'utf8').split('\n');
    return lines.filter((line) => line.trim() !== '').map((line) => rowSchema.parse(JSON.parse(line)));
}

/** Of ten phones, seven are set to the text's language, two to English and one to some other row's language. */
export function hintsFor(row: Row, other: Row): WeightedHint[] {
    return [
        { hint: row.lang, weight: 0.7 },
        { hint: 'en', weight: 0.2 },
        { hint: other.lang, weight: 0.1 }
    ];
}

/** Splits the rows `count` ways, so that each is held out once. */
export function foldsOf(rows: Row[], count: number): { held: Row[]; rest: Row[] }[] {
    return Array.from({ length: count }, (_, fold) => ({
        held: rows.filter((_row, index) => index % count === fold),
        rest: rows.filter((_row, index) => index % count !== fold)
    }));
}
