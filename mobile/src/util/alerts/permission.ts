import { create } from 'zustand';

import { askPermission, readPermission } from './systemPermission';

/** `needsInstall`: an iPhone's browser notifies only once the site is on the Home Screen. */
export type Permission = 'granted' | 'askable' | 'refused' | 'needsInstall' | 'unavailable';

/** Whether this device may show notifications. Null until it has been read. */
export const usePermission = create<Permission | null>(() => null);

export async function refreshPermission(): Promise<void> {
    usePermission.setState(await readPermission(), true);
}

/** Shows the system's question, so call it only from a tap that says why. */
export async function requestPermission(): Promise<void> {
    await askPermission();
    await refreshPermission();
}
