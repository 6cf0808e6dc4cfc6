import type { AccountColumns } from './accounts';
import type { FeedbackColumns, FeedbackView } from './feedback';
import type { DB } from './generated';
import type { NoticeColumns } from './notices';
import type { PlaceColumns } from './places';
import type { RewardColumns } from './rewards';
import type { Kysely, Selectable } from 'kysely';

/** What the schema can't say: which words a text column holds, and the shape of a JSON one. */
type Narrowed = AccountColumns & PlaceColumns & FeedbackColumns & RewardColumns & NoticeColumns;

type BaseTables = {
    [Name in keyof DB]: Name extends keyof Narrowed ? Omit<DB[Name], keyof Narrowed[Name]> & Narrowed[Name] : DB[Name];
};

/** Names are camelCase here and snake_case in SQL. Times are read and written as ISO 8601. */
export type Tables = BaseTables & { feedbackViews: FeedbackView<BaseTables> };

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;
