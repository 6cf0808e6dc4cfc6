import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '../storage/deviceStorage';

const TAG = 'counter';

/** This device's choice, whoever is signed in. */
export const useKeepsAwake = create<{ isOn: boolean }>()(
    persist((): { isOn: boolean } => ({ isOn: false }), {
        name: 'quietword.keepAwake',
        storage: createJSONStorage(() => deviceStorage)
    })
);

/** Returns the way to stop. */
export function keepAwake(): () => void {
    const held = activateKeepAwakeAsync(TAG);
    held.catch(console.warn);
    return () => void held.then(() => deactivateKeepAwake(TAG)).catch(() => {});
}
