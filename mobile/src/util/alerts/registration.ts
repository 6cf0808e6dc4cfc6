import { MINUTE_MS } from '@quietword/contract';
import { create } from 'zustand';

import { registerDevice, withdrawDevice } from './pushToken';

/** How the last try to give the server this device's push token ended. Null while one is under way. */
export const useRegistration = create<'done' | 'failed' | null>(() => null);

const RENEW_AFTER_MS = 10 * MINUTE_MS;
let last: { account: object; isAllowed: boolean; at: number } | undefined;

/** Tells the server whether, and where, this device takes pushes, unless it has just been told. */
export async function syncDevice(account: object, isAllowed: boolean): Promise<void> {
    if (last?.account === account && last.isAllowed === isAllowed && Date.now() - last.at < RENEW_AFTER_MS) return;
    last = { account, isAllowed, at: Date.now() };
    useRegistration.setState(null, true);
    try {
        await (isAllowed ? registerDevice() : withdrawDevice());
        useRegistration.setState('done', true);
    } catch (error) {
        console.warn(error);
        last = undefined;
        useRegistration.setState('failed', true);
    }
}
