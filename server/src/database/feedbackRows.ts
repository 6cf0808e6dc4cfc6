import { isoTime } from './engine';
import { prepared } from './queries';

import type { Db, Row } from './tables';

export type FeedbackRow = Row<'feedbackViews'>;

interface PackedRow {
    packed: Record<string, unknown>;
}

const fields = new Map<string, { name: string; isTime: boolean }>();

function fieldOf(column: string): { name: string; isTime: boolean } {
    const name = column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
    const field = { name, isTime: /_(at|since)$/.test(column) };
    fields.set(column, field);
    return field;
}

function unpack({ packed }: PackedRow): FeedbackRow {
    const row: Record<string, unknown> = {};
    for (const column in packed) {
        const { name, isTime } = fields.get(column) ?? fieldOf(column);
        const value = packed[column];
        row[name] = isTime && typeof value === 'string' ? isoTime(value) : value;
    }
    return row as FeedbackRow;
}

/**
 * A prepared statement for one row of `feedback_views`, or of a function that returns one. It travels as one JSON
 * value, because describing 40 columns for a single row took a fifth of the time of a message.
 */
export function preparedFeedback<Values extends unknown[]>(
    source: string,
    condition = 'true'
): (db: Db, ...values: Values) => Promise<FeedbackRow[]> {
    const read = prepared<PackedRow, Values>(
        `select row_to_json(item) as packed from ${source} item where ${condition}`
    );
    return async (db, ...values) => (await read(db, ...values)).map(unpack);
}

export const loadFeedback = prepared<FeedbackRow, [ids: string[]]>('select * from feedback_views where id = any ($1)');
