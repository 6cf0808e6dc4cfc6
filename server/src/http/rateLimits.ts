import { createHash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { prepared } from '../database/queries';
import { ApiError } from './errors';

import type { Db } from '../database/tables';

export interface RateLimit {
    name: string;
    most: number;
    windowMs: number;
}

/** `take` and `takeShared` count one use, and throw `too_fast` past the limit. */
export interface Limiter {
    /** Counts in this process. */
    take: (limit: RateLimit, key: string) => void;
    /** Counts in the database, for all processes together. */
    takeShared: (limit: RateLimit, key: string) => Promise<void>;
    clearShared: (limit: RateLimit, key: string) => Promise<void>;
}

const MOST_KEYS = 100_000;

const countAttempt = prepared<{ count: number; secondsLeft: number }, [key: string, windowMs: number]>(`
    insert into attempts values ($1, 1, now() + $2::integer * interval '1 millisecond')
    on conflict (key) do update set
        count = case when attempts.resets_at > now() then attempts.count + 1 else 1 end,
        resets_at = case when attempts.resets_at > now() then attempts.resets_at else excluded.resets_at end
    returning count, extract(epoch from resets_at - now()) as seconds_left
`);

function tooFast(secondsLeft: number): ApiError {
    return new ApiError('too_fast', { retryAfterSeconds: Math.max(1, Math.ceil(secondsLeft)) });
}

function storedKey(limit: RateLimit, key: string): string {
    return createHash('sha256').update(`${limit.name} ${key}`).digest('base64url');
}

export const noLimits: Limiter = { take() {}, async takeShared() {}, async clearShared() {} };

export function createLimiter(db: Db): Limiter {
    const windows = new LRUCache<string, { count: number; endsAt: number }>({ max: MOST_KEYS });

    return {
        take({ name, most, windowMs }, key) {
            const now = performance.now();
            let window = windows.get(`${name} ${key}`);
            if (!window || window.endsAt <= now) {
                window = { count: 0, endsAt: now + windowMs };
                windows.set(`${name} ${key}`, window);
            }
            if (++window.count > most) throw tooFast((window.endsAt - now) / 1000);
        },
        async takeShared(limit, key) {
            const [window] = await countAttempt(db, storedKey(limit, key), limit.windowMs);
            if (window && window.count > limit.most) throw tooFast(window.secondsLeft);
        },
        async clearShared(limit, key) {
            await db.deleteFrom('attempts').where('key', '=', storedKey(limit, key)).execute();
        }
    };
}

export async function forgetOldAttempts(db: Db): Promise<void> {
    await db.deleteFrom('attempts').where('resetsAt', '<', db.fn<string>('now')).execute();
}
