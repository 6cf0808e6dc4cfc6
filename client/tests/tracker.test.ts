import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTracker } from '../src/location/tracker';

function setUp(access, answer = access) {
    const listeners = new Set();
    const device = {
        prompts: 0,
        watches: 0,
        access,
        listeners,
        report: (accuracy) =>
            listeners.forEach((listener) => listener({ lat: 1, lng: 2, accuracy, takenAt: Date.now(), mocked: false }))
    };
    const tracker = createTracker({
        async access(asks) {
            if (asks) device.prompts++;
            return device.prompts > 0 ? answer : device.access;
        },
        watch(onFix, onRefused) {
            device.watches++;
            device.refuse = onRefused;
            listeners.add(onFix);
            return () => listeners.delete(onFix);
        }
    });
    return { device, tracker, status: () => tracker.store.getState().status };
}

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('only a request prompts', async () => {
    const { device, tracker, status } = setUp('not_asked', 'granted');
    tracker.hold();
    await pass(60_000);
    expect([status(), device.prompts]).toEqual(['not_asked', 0]);

    await tracker.request();
    device.report(10);
    expect([status(), device.prompts]).toEqual(['found', 1]);
});

test('one watch serves every holder, and ends with the last', async () => {
    const { device, tracker } = setUp('granted');
    const releases = [tracker.hold(), tracker.hold()];
    await pass(600_000);
    releases[0]();
    expect(device.listeners.size).toBe(1);
    releases[1]();
    await pass(600_000);
    expect(device.listeners.size).toBe(0);
});

test('ten silent seconds are reported, and a late fix still counts', async () => {
    const { device, tracker, status } = setUp('granted');
    tracker.hold();
    await pass(9999);
    expect(status()).toBe('locating');
    await pass(1);
    expect(status()).toBe('no_fix');
    device.report(10);
    expect(status()).toBe('found');
});

test.each(['refused', 'services_off', 'approximate', 'insecure'])('locating once fails as %s', async (access) => {
    const { device, tracker, status } = setUp(access);
    expect(await tracker.locate()).toBeNull();
    await pass();
    expect([status(), device.listeners.size]).toEqual([access, 0]);
});

test('locating once waits for an accurate fix, then stops', async () => {
    const { device, tracker } = setUp('not_asked', 'granted');
    const located = tracker.locate();
    await pass();
    device.report(800);
    device.report(15);
    expect(await located).toMatchObject({ accuracy: 15 });
    expect(device.listeners.size).toBe(0);
});

test('handing over from one screen to the next keeps the watch', async () => {
    const { device, tracker } = setUp('granted');
    const release = tracker.hold();
    await pass();
    release();
    tracker.hold();
    await pass();
    expect([device.watches, device.listeners.size]).toEqual([1, 1]);
});

test('a device that lies still stays found, and one that comes back later is looked for afresh', async () => {
    const { device, tracker, status } = setUp('granted');
    const release = tracker.hold();
    await pass();
    device.report(10);
    await pass(300_000);
    expect(status()).toBe('found');

    release();
    await pass(600_000);
    tracker.hold();
    await pass();
    expect(status()).toBe('locating');
});

test('access that is given in the settings is noticed without a tap', async () => {
    const { device, tracker, status } = setUp('services_off');
    tracker.hold();
    await pass();
    device.access = 'granted';
    await pass(2000);
    expect([status(), device.prompts]).toEqual(['locating', 0]);
});

test('a refusal during a watch forgets the position', async () => {
    const { device, tracker } = setUp('granted');
    tracker.hold();
    await pass();
    device.report(10);
    device.refuse();
    await pass(10_000);
    expect(tracker.store.getState()).toEqual({ status: 'refused', fixes: [], centre: null });
});
