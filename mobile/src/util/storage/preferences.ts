import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from './deviceStorage';

interface Preferences {
    /** Null follows the device. */
    language: string | null;
    /** The account that `language` belongs to, and its choice when this device last heard of it. */
    agreed: { userId: string; language: string | null } | null;
    alwaysTranslate: boolean;
    declinedAlerts: boolean;
}

/** Choices that are kept on this device. */
export const usePreferences = create<Preferences>()(
    persist((): Preferences => ({ language: null, agreed: null, alwaysTranslate: false, declinedAlerts: false }), {
        name: 'quietword.preferences',
        storage: createJSONStorage(() => deviceStorage),
        skipHydration: true
    })
);
