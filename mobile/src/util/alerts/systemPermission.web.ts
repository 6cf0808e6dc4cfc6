import type { Permission } from './permission';

const STATES = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

export async function readPermission(): Promise<Permission> {
    if (!isSecureContext) return 'unavailable';
    if ('Notification' in window && 'PushManager' in window) return STATES[Notification.permission];
    // Only Apple's browsers have this, and it is true on the Home Screen.
    const { standalone } = navigator as { standalone?: boolean };
    return standalone === false && navigator.maxTouchPoints > 0 ? 'needsInstall' : 'unavailable';
}

export async function askPermission(): Promise<void> {
    await Notification.requestPermission();
}

/** A page can't open the browser's settings. */
export const openSystemSettings = null;
