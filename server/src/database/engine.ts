export interface QueryResult {
    command: string;
    rowCount: number;
    rows: unknown[];
}

export interface Connection {
    query: (text: string, values: unknown[]) => Promise<QueryResult>;
    release: () => void;
}

/** What PostgreSQL and the embedded database have in common: a pool, as Kysely's dialect uses one. */
export interface Engine {
    connect: () => Promise<Connection>;
    end: () => Promise<void>;
}

export class DatabaseUnavailable extends Error {
    override name = 'DatabaseUnavailable';
    readonly code: unknown;

    constructor(cause: unknown) {
        super('The database cannot be reached', { cause });
        this.code = (cause as { code?: unknown }).code;
    }
}

/** By PostgreSQL's code or the system's. */
export function isDiskFull(error: Error): boolean {
    const { code } = error as { code?: unknown };
    return code === '53100' || code === 'ENOSPC';
}

const BIGINT = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

export const isoTime = (text: string): string => new Date(text).toISOString();

/** By type id, so that both engines give the same values. */
export const columnParsers: Record<number, (text: string) => unknown> = {
    [BIGINT]: Number,
    [NUMERIC]: Number,
    [DATE]: (text) => text,
    [TIMESTAMPTZ]: isoTime
};
