import { durations, isAccurate } from '@quietword/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { centreAfter, type Fix, isYoungerThan, type LocationStatus, type Whereabouts, withFix } from './presence';

import type { Sensor } from './sensor';

const NO_FIX_AFTER_MS = 10_000;
/** A device that lies still may report only once per watch. */
const RENEW_AFTER_MS = durations.freshFixMs / 5;
/** A browser's site settings and Android's quick settings change while the app stays in front. */
const RECHECK_AFTER_MS = 2000;

const UNKNOWN: Whereabouts = { status: 'locating', fixes: [], centre: null };

export interface Tracker {
    store: StoreApi<Whereabouts>;
    /** Watches until every holder has let go. Never prompts. */
    hold(): () => void;
    /** For a tap: prompts when needed, and looks afresh. */
    request(): Promise<void>;
    /** For a tap: one accurate fix, or else null, with the reason in the store. */
    locate(): Promise<Fix | null>;
}

export function createTracker(sensor: Sensor): Tracker {
    const store = createStore<Whereabouts>(() => UNKNOWN);
    let holders = 0;
    let round = 0;
    let stopWatching: (() => void) | undefined;

    function stop(): void {
        round++;
        stopWatching?.();
        stopWatching = undefined;
    }

    function watch(isApproximate: boolean): void {
        const silence = setTimeout(() => {
            if (store.getState().status === 'locating') store.setState({ status: 'no_fix' });
        }, NO_FIX_AFTER_MS);
        const renewal = setTimeout(() => void start(), RENEW_AFTER_MS);
        const unwatch = sensor.watch(
            (fix) =>
                store.setState(({ fixes, centre }) => ({
                    status: isApproximate ? 'approximate' : 'found',
                    fixes: withFix(fixes, fix),
                    centre: centreAfter(centre, fix)
                })),
            () => store.setState({ ...UNKNOWN, status: 'refused' })
        );
        stopWatching = () => {
            clearTimeout(silence);
            clearTimeout(renewal);
            unwatch();
        };
    }

    function awaitAccess(status: LocationStatus): void {
        if (store.getState().status !== status) store.setState({ ...UNKNOWN, status });
        if (holders === 0) return;
        const recheck = setTimeout(() => void start(), RECHECK_AFTER_MS);
        stopWatching = () => clearTimeout(recheck);
    }

    async function start(): Promise<void> {
        stop();
        const ownRound = round;
        const access = await sensor.access(false).catch(() => 'no_fix' as const);
        if (ownRound !== round) return;

        if (access !== 'granted' && access !== 'approximate') return awaitAccess(access);

        const { status, fixes } = store.getState();
        const isFound = status === 'found' && fixes.some((fix) => isYoungerThan(fix, durations.freshFixMs, Date.now()));
        if (access === 'approximate') store.setState({ status: access });
        else if (!isFound) store.setState({ status: 'locating' });
        if (holders > 0) watch(access === 'approximate');
    }

    function hold(): () => void {
        if (++holders === 1 && !stopWatching) void start();
        // One screen lets go just before the next takes hold, which must not restart the search.
        return () => {
            holders--;
            queueMicrotask(() => holders === 0 && stop());
        };
    }

    async function request(): Promise<void> {
        await sensor.access(true).catch(console.warn);
        store.setState({ status: 'locating' });
        await start();
    }

    async function locate(): Promise<Fix | null> {
        store.setState({ status: 'locating', fixes: [] });
        await request();
        const release = hold();

        return new Promise((resolve) => {
            const finish = (fix: Fix | null): void => {
                clearTimeout(timer);
                unsubscribe();
                release();
                resolve(fix);
            };
            const check = ({ status, fixes }: Whereabouts): void => {
                const fix = fixes.at(-1);
                if (fix && isAccurate(fix.accuracy)) finish(fix);
                else if (status !== 'locating' && status !== 'found') finish(null);
            };
            const timer = setTimeout(() => store.setState({ status: 'no_fix' }), NO_FIX_AFTER_MS);
            const unsubscribe = store.subscribe(check);
            check(store.getState());
        });
    }

    return { store, hold, request, locate };
}
