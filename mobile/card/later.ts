import { useEffect, useState } from 'react';

import { createBackoff } from '@quietword/client/connection/backoff';

import { deferred } from '@components/layout/deferred';

// What a guest needs only after sending, or seldom.
export const Thanks = deferred(() => import('@screens/rating/Thanks'));
export const Thread = deferred(() => import('@screens/thread/Thread'));
export const EditFeedback = deferred(() => import('@screens/rating/EditFeedback'));
export const Privacy = deferred(() => import('@screens/settings/Privacy'));
export const Terms = deferred(() => import('@screens/settings/Terms'));
export const GuestLinks = deferred(() => import('./GuestLinks'));
export const Suspended = deferred(() => import('@screens/account/Suspended'));
export const NotAGuest = deferred(() => import('./NotAGuest'));

const FIRST_RETRY_MS = 1000;

let arrival: Promise<void> | undefined;

async function fetchUntilHere(): Promise<void> {
    const backoff = createBackoff(FIRST_RETRY_MS);
    addEventListener('online', () => backoff.skip());
    const preload = (): Promise<unknown> => Promise.all([Thanks, Thread, GuestLinks].map((part) => part.preload()));
    while (!(await preload().catch(() => null))) await backoff.wait();
    (await import('@util/account/accountLanguage')).keepLanguageWithAccount();
}

/** Fetches those parts ahead of need, once the first screen works, and tells when they are here. */
export function useLaterParts(): boolean {
    const [areHere, setHere] = useState(false);
    useEffect(() => void (arrival ??= fetchUntilHere()).then(() => setHere(true)), []);
    return areHere;
}
