import { type Coordinates, durations, isAccurate } from '@quietword/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Fix, type Whereabouts, withFix } from './presence';

import type { Sensor } from './sensor';

const NO_FIX_AFTER_MS = 10_000;
/** A device that lies still may report only once per watch. */
const RENEW_AFTER_MS = durations.freshFixMs / 5;

export interface Tracker {
    store: StoreApi<Whereabouts>;
    /** Watches until every holder has let go. Never prompts. */
    hold(): () => void;
    /** For a tap: prompts when needed, and looks afresh. */
    request(): Promise<void>;
    /** For a tap: one accurate fix, or else null, with the reason in the store. */
    locate(): Promise<Fix | null>;
    setSensor(sensor: Sensor): void;
}

/** For the demo: a device that stands still at a spot. */
export function sensorAt({ lat, lng }: Coordinates): Sensor {
    return {
        access: async () => 'granted',
        watch(onFix) {
            onFix({ lat, lng, accuracy: 10, takenAt: Date.now(), mocked: false });
            return () => undefined;
        }
    };
}

export function createTracker(firstSensor: Sensor): Tracker {
    const store = createStore<Whereabouts>(() => ({ status: 'locating', fixes: [] }));
    let sensor = firstSensor;
    let holders = 0;
    let round = 0;
    let stopWatching: (() => void) | undefined;

    function stop(): void {
        round++;
        stopWatching?.();
        stopWatching = undefined;
    }

    function watch(isApproximate: boolean): void {
        const silence = setTimeout(() => isApproximate || store.setState({ status: 'no_fix' }), NO_FIX_AFTER_MS);
        const renewal = setTimeout(() => void start(), RENEW_AFTER_MS);
        const unwatch = sensor.watch((fix) => {
            clearTimeout(silence);
            store.setState(({ fixes }) => ({
                status: isApproximate ? 'approximate' : 'found',
                fixes: withFix(fixes, fix)
            }));
        });
        stopWatching = () => {
            clearTimeout(silence);
            clearTimeout(renewal);
            unwatch();
        };
    }

    async function start(): Promise<void> {
        stop();
        const ownRound = round;
        const access = await sensor.access(false).catch(() => 'no_fix' as const);
        if (ownRound !== round) return;

        if (access !== 'granted') store.setState({ status: access });
        else if (store.getState().status !== 'found') store.setState({ status: 'locating' });
        if (holders > 0 && (access === 'granted' || access === 'approximate')) watch(access === 'approximate');
    }

    function hold(): () => void {
        if (++holders === 1) void start();
        return () => void (--holders === 0 && stop());
    }

    async function request(): Promise<void> {
        await sensor.access(true).catch(console.warn);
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

    return {
        store,
        hold,
        request,
        locate,
        setSensor(next) {
            sensor = next;
            store.setState({ status: 'locating', fixes: [] });
            void start();
        }
    };
}
