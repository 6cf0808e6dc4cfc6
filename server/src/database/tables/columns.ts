import type { ColumnType } from 'kysely';

/** Read and written as ISO 8601. */
export type Time = string;

/** Read as a value, and written as JSON text: the drivers would take an array for an SQL array. */
export type Json<Value> = ColumnType<Value, string | undefined, string>;
