import { useCallback } from 'react';

import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useIsForeground } from './useIsForeground';

import type { RouteName } from '@quietword/contract';

const EVERY_MS = 15_000;

/** For a read that others change and no socket event announces: fetches it whenever its screen shows, and again meanwhile. */
export function useRefreshWhileShown(name: RouteName, everyMs = EVERY_MS): void {
    const queryClient = useQueryClient();
    const isForeground = useIsForeground();

    useFocusEffect(
        useCallback(() => {
            if (!isForeground) return;
            const refresh = (): void =>
                void queryClient.invalidateQueries({ queryKey: [name] }, { cancelRefetch: false });
            refresh();
            const timer = setInterval(refresh, everyMs);
            return () => clearInterval(timer);
        }, [queryClient, name, everyMs, isForeground])
    );
}
