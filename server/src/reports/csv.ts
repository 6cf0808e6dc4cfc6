import { stringify } from 'csv-stringify/sync';

import type { DecimalMark, Report } from '@quietword/contract';

const DECIMALS = 4;
const DELIMITERS = { '.': ',', ',': ';' };
/** A spreadsheet that splits on the other delimiter ignores the quotes, and so can start a cell inside a name. */
const BEFORE_FORMULA = /[,;](?=[\s"]*[=+\-@＝＋－＠])/g;

/** One row a day. The byte order mark makes Excel read UTF-8, and no cell can start a formula. */
export function reportCsv(placeName: string, days: Report['days'], decimalMark: DecimalMark): string {
    const delimiter = DELIMITERS[decimalMark];
    const guardedName = placeName.replace(BEFORE_FORMULA, (mark) => (mark === delimiter ? mark : `${mark}'`));
    return stringify(
        days.map((day) => ({ ...day, placeName: guardedName })),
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
            delimiter,
            bom: true,
            escape_formulas: true,
            record_delimiter: 'windows',
            cast: { number: (value) => String(Number(value.toFixed(DECIMALS))).replace('.', decimalMark) }
        }
    );
}
