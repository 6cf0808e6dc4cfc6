import { sql } from 'kysely';

import type { Db } from '../database/tables';

/** Each comes after those that it refers to. */
export const SAVED_TABLES = [
    'users',
    'sessions',
    'session_tokens',
    'devices',
    'photos',
    'places',
    'questions',
    'offers',
    'feedback',
    'deleted_feedback',
    'blocks',
    'messages',
    'rewards',
    'place_days',
    'question_days',
    'text_answers',
    'flags',
    'pending_mail'
];

/** Filled again by the server or its triggers, or of use for minutes only. */
export const UNSAVED_TABLES = [
    'outcomes',
    'routines',
    'sync_epoch',
    'kysely_migration',
    'kysely_migration_lock',
    'sign_in_links',
    'attempts',
    'notices',
    'deliveries',
    'reminder_sweep'
];

/** All but the columns that the database computes, and transaction ids, which mean nothing in another cluster. */
export async function savedColumns(db: Db, table: string): Promise<string[]> {
    const { rows } = await sql<{ name: string }>`
        select column_name as name from information_schema.columns
        where table_schema = current_schema() and table_name = ${table} and is_generated = 'NEVER'
            and column_default is distinct from 'current_change()'
        order by ordinal_position
    `.execute(db);
    return rows.map(({ name }) => name);
}

export async function holdsData(db: Db): Promise<boolean> {
    const filled = SAVED_TABLES.map((table) => sql`exists (select from ${sql.id(table)})`);
    return (await sql`select 1 where ${sql.join(filled, sql` or `)}`.execute(db)).rows.length > 0;
}
