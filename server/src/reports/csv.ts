import { stringify } from 'csv-stringify/sync';

import type { Report } from '@quietword/contract';

const DECIMALS = 4;
/** Where the comma is the decimal mark, Excel splits on semicolons, and so can start a cell inside a name. */
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@＝＋－＠])/g;

/** One row a day. The byte order mark makes Excel read UTF-8, and no cell can start a formula. */
export function reportCsv(placeName: string, days: Report['days']): string {
    return stringify(
        days.map((day) => ({ ...day, placeName: placeName.replace(FORMULA_AFTER_SEMICOLON, "$&'") })),
        {
            columns: [
                { key: 'date' },
                { key: 'count' },
                { key: 'average' },
                { key: 'recommendRate', header: 'recommend_rate' },
                { key: 'complaintShare', header: 'complaint_share' },
                { key: 'placeName', header: 'place' }
            ],
            header: true,
            bom: true,
            escape_formulas: true,
            record_delimiter: 'windows',
            cast: { number: (value) => String(Number(value.toFixed(DECIMALS))) }
        }
    );
}
