import { stringify } from 'csv-stringify/sync';

import type { DecimalMark, Report } from '@quietword/contract';

export type Cell = string | number | null;

const DECIMALS = 4;
const DELIMITERS = { '.': ',', ',': ';' };
/**
 * A spreadsheet that splits on the other delimiter ignores the quotes, and so can start a cell inside a text: after
 * that delimiter, a tab or a line break.
 */
const BEFORE_FORMULA = /[,;\t\r\n](?=(?:[^\S\t\r\n]|")*[=+\-@＝＋－＠])/g;

/** Rows of which no cell can start a formula. */
export function csvRows(rows: Cell[][], decimalMark: DecimalMark): string {
    const delimiter = DELIMITERS[decimalMark];
    return stringify(rows, {
        delimiter,
        escape_formulas: true,
        record_delimiter: 'windows',
        // With a record delimiter of two characters, a lone one would go unquoted.
        quoted_match: /[\r\n]/,
        cast: {
            string: (text) => text.replace(BEFORE_FORMULA, (mark) => (mark === delimiter ? mark : `${mark}'`)),
            number: (value) => String(Number(value.toFixed(DECIMALS))).replace('.', decimalMark)
        }
    });
}

/** The byte order mark makes Excel read UTF-8. */
export function csvHeader(names: string[], decimalMark: DecimalMark): string {
    return `\ufeff${csvRows([names], decimalMark)}`;
}

/** One row a day. `placeName` is null for all places. */
export function reportCsv(placeName: string | null, days: Report['days'], decimalMark: DecimalMark): string {
    const names = ['date', 'count', 'average', 'recommend_rate', 'complaint_share', 'place'];
    const rows = days.map((day) => [
        day.date,
        day.count,
        day.average,
        day.recommendRate,
        day.complaintShare,
        placeName
    ]);
    return csvHeader(names, decimalMark) + csvRows(rows, decimalMark);
}
