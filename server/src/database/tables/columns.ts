import type { ColumnType } from 'kysely';

/** Read as a value, and written as JSON text: the drivers would take an array for an SQL array. */
export type Json<Value> = ColumnType<Value, string | undefined, string>;
