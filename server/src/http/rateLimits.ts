import { createHash } from 'node:crypto';

import { LRUCache } from 'lru-cache';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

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

function tooFast(secondsLeft: number): ApiError {
    return new ApiError('too_fast', { retryAfterSeconds: Math.max(1, Math.ceil(secondsLeft)) });
}

function storedKey(limit: RateLimit, key: string): string {
    return createHash('sha256').update(`${limit.name} ${key}`).digest('base64url');
}

export const noLimits: Limiter = { take() {}, async takeShared() {}, async clearShared() {} };

export function createLimiter(db: Db): Limiter {
    // The library's own memory store keeps a timer for each key, and has no bound on their number.
    const windows = new LRUCache<string, { count: number; endsAt: number }>({ max: MOST_KEYS });
    const storeClient = {
        async query({ text, values }: { text: string; values: unknown[] }) {
            return { rows: await prepared(text)(db, ...values) };
        }
    };

    const shared = ({ most, windowMs }: RateLimit): RateLimiterPostgres =>
        new RateLimiterPostgres({
            storeClient,
            storeType: 'client',
            tableName: 'attempts',
            tableCreated: true,
            clearExpiredByTimeout: false,
            points: most,
            duration: windowMs / 1000
        });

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
            try {
                await shared(limit).consume(storedKey(limit, key));
            } catch (refusal) {
                throw refusal instanceof RateLimiterRes ? tooFast(refusal.msBeforeNext / 1000) : refusal;
            }
        },
        async clearShared(limit, key) {
            await shared(limit).delete(storedKey(limit, key));
        }
    };
}

export async function forgetOldAttempts(db: Db): Promise<void> {
    await db.deleteFrom('attempts').where('expire', '<', Date.now()).execute();
}
