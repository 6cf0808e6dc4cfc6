import * as z from 'zod';

// A backup is gzipped text. The first line is the header; then come each table's rows, in the header's order,
// one JSON object to a line. The header's counts and gzip's checksum reveal any damage.

export const FORMAT = 'quietword-backup';
export const FORMAT_VERSION = 1;

export const versionSchema = z.object({ format: z.literal(FORMAT), version: z.int() });

export const headerSchema = versionSchema.extend({
    createdAt: z.string(),
    migrations: z.array(z.string()),
    tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()).min(1), rows: z.int().min(0) }))
});
export type Header = z.infer<typeof headerSchema>;

export type Progress = (rowsDone: number, rowsInAll: number) => void;

export function countRows({ tables }: Header): number {
    return tables.reduce((sum, { rows }) => sum + rows, 0);
}
