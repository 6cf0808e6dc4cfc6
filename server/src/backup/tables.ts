import { sql } from 'kysely';

import { appliedMigrations, tableNames } from '../database/migrate';

import type { Db } from '../database/tables';

/** Each comes after those that it refers to. A table that an earlier release saved stays listed, for its backups. */
export const SAVED_TABLES = [
    'users',
    'sessions',
    'session_tokens',
    'devices',
    'photos',
    'places',
    'questions',
    'offers',
    'spots',
    'members',
    'invitations',
    'feedback',
    'deleted_feedback',
    'blocks',
    'messages',
    'rewards',
    'reward_earners',
    'place_days',
    'question_days',
    'problem_days',
    'text_answers',
    'outcomes',
    'flags',
    'flag_members',
    'pending_mail',
    'jobs',
    'push_keys'
];

/** Filled again by the server, or of use for minutes only. */
export const UNSAVED_TABLES = [
    'routines',
    'sync_epoch',
    'kysely_migration',
    'sign_in_links',
    'email_codes',
    'attempts',
    'pruned_tombstones',
    'translations'
];

/** Those that the database has at its own schema, which may be an earlier release's. */
export async function savedTables(db: Db): Promise<string[]> {
    const present = await tableNames(db);
    // While migrations still made the triggers, those filled `outcomes` during a restore.
    const savesOutcomes = (await appliedMigrations(db)).includes('017-routines');
    return SAVED_TABLES.filter((name) => present.includes(name) && (name !== 'outcomes' || savesOutcomes));
}

/** All but the columns that the database computes, and transaction ids, which mean nothing in another cluster. */
export async function savedColumns(db: Db, table: string): Promise<string[]> {
    const { rows } = await sql<{ name: string }>`
        select column_name as name from information_schema.columns
        where table_schema = current_schema() and table_name = ${table} and is_generated = 'NEVER'
            and is_identity = 'NO' and column_default is distinct from 'current_change()'
        order by ordinal_position
    `.execute(db);
    return rows.map(({ name }) => name);
}

/** Everything that people stored belongs to a user. */
export async function holdsData(db: Db): Promise<boolean> {
    if ((await appliedMigrations(db)).length === 0) return false;
    return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}
