import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from './deviceStorage';

interface Preferences {
    /** Null follows the device. */
    language: string | null;
    alwaysTranslate: boolean;
    declinedAlerts: boolean;
}

/** Choices that belong to this device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
    persist((): Preferences => ({ language: null, alwaysTranslate: false, declinedAlerts: false }), {
        name: 'quietword.preferences',
        storage: createJSONStorage(() => deviceStorage),
        skipHydration: true
    })
);
