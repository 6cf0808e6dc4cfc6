import { create } from 'zustand';

import { useApi } from '@hooks/useApi';
import { useIsOffline } from '@hooks/useIsOffline';

const useHasFailed = create(() => false);

/** Until the page is loaded again. */
export const giveUpStreetMap = (): void => useHasFailed.setState(true);

// Google's script calls this when it refuses the key.
Object.assign(window, { gm_authFailure: giveUpStreetMap });

export function useHasStreetMap(): boolean {
    const hasKey = Boolean(useApi('getSite', {}).data?.googleMaps);
    const isOffline = useIsOffline();
    return !useHasFailed() && hasKey && !isOffline;
}
