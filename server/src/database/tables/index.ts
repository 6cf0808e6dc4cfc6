import type { AccountTables } from './accounts';
import type { FeedbackTables } from './feedback';
import type { NoticeTables } from './notices';
import type { PlaceTables } from './places';
import type { ReportTables } from './reports';
import type { RewardTables } from './rewards';
import type { Kysely, Selectable } from 'kysely';

/** Names are camelCase here and snake_case in SQL. */
export type Tables = AccountTables & PlaceTables & FeedbackTables & RewardTables & ReportTables & NoticeTables;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;
