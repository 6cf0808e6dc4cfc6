import { useEffect } from 'react';

import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import { refreshPermission, usePermission } from '@util/alerts/permission';
import { syncDevice } from '@util/alerts/registration';

import { useIsForeground } from './useIsForeground';

/** Keeps the server told whether this device takes pushes. It never asks for permission. */
export function usePushRegistration(): void {
    const { conversations } = useAccount();
    const isOnline = useStore(conversations.connection.store, ({ status }) => status === 'online');
    const isForeground = useIsForeground();
    const permission = usePermission();
    const isAllowed = permission && permission === 'granted';

    // The user may come back from the system's settings.
    useEffect(() => void refreshPermission().catch(console.warn), [isForeground]);

    useEffect(() => {
        if (isOnline && isAllowed !== null) void syncDevice(conversations, isAllowed);
    }, [conversations, isOnline, isForeground, isAllowed]);
}
