import { isPhoneBrowser } from '../device/isPhoneBrowser';

import type { Permission } from './permission';

const STATES = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

export async function readPermission(): Promise<Permission> {
    // Phones' browsers notify only through a service worker.
    if (isPhoneBrowser || !isSecureContext || !('Notification' in window)) return 'unavailable';
    return STATES[Notification.permission];
}

export async function askPermission(): Promise<void> {
    await Notification.requestPermission();
}

/** A page can't open the browser's settings. */
export const openSystemSettings = null;
