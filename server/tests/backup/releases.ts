// Each sample in ./releases is an unpacked backup that its release made. Never regenerate one.
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { DAY_MS } from '../../../contract/src/limits';

export type Release = ReturnType<typeof readRelease>;

export function readRelease(version: string) {
    const original = readFileSync(new URL(`releases/${version}.jsonl`, import.meta.url), 'utf8');
    // Moved on by whole days, so that it stays within the periods of reports and summaries.
    const madeAt = Date.parse(JSON.parse(original.split('\n')[0]).createdAt);
    const age = Math.floor((Date.now() - madeAt) / DAY_MS) * DAY_MS;
    const [header, ...lines] = original
        .replace(/(?<=")\d{4}-\d\d-\d\d(?=["T])/g, (day) => new Date(Date.parse(day) + age).toISOString().slice(0, 10))
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    return { header, tables: header.tables.map((table) => ({ ...table, rows: lines.splice(0, table.rows) })) };
}

export function backupOf({ header, tables }: Release) {
    const lines = [header, ...tables.flatMap(({ rows }) => rows)];
    return gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
}
