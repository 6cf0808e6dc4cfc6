import { isoTime } from './engine';
import { prepared } from './queries';

import type { Db, Row } from './tables';

export type FeedbackRow = Row<'feedbackViews'>;

type PackedRow = Record<string, unknown>;

const fields = new Map<string, { name: string; isTime: boolean }>();

function fieldOf(column: string): { name: string; isTime: boolean } {
    const name = column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
    const field = { name, isTime: /_(at|since)$/.test(column) };
    fields.set(column, field);
    return field;
}

/** The table's own columns may come as one value, `feedback`. */
function unpack(packed: PackedRow, row: PackedRow = {}): FeedbackRow {
    for (const column in packed) {
        const { name, isTime } = fields.get(column) ?? fieldOf(column);
        const value = packed[column];
        if (column === 'feedback') unpack(value as PackedRow, row);
        else row[name] = isTime && typeof value === 'string' ? isoTime(value) : value;
    }
    return row as FeedbackRow;
}

/**
 * A prepared statement whose one column, `packed`, is a row of `feedback_views` as JSON, or null. Describing 60 columns
 * for a single row would take a fifth of the time of a message.
 */
export function preparedFeedback<Values extends unknown[]>(
    text: string
): (db: Db, ...values: Values) => Promise<FeedbackRow | undefined> {
    const read = prepared<{ packed: PackedRow | null }, Values>(text);
    return async (db, ...values) => {
        const packed = (await read(db, ...values))[0]?.packed;
        return packed ? unpack(packed) : undefined;
    };
}

/** The same for the one feedback that meets a condition. Planning the view takes longer than reading it. */
export function feedbackWhere<Values extends unknown[]>(
    condition: string
): (db: Db, ...values: Values) => Promise<FeedbackRow | undefined> {
    return preparedFeedback(`select row_to_json(shown) as packed from feedback_views shown where ${condition}`);
}

export const loadFeedback = prepared<FeedbackRow, [ids: string[]]>('select * from feedback_views where id = any ($1)');
