import { useEffect } from 'react';

import { setBadgeCountAsync } from 'expo-notifications';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import { useSession } from '@util/account/session';
import { answerPushes, inTurn, registerDevice, silenceDevice } from '@util/alerts/pushes';
import { remindOfRatings } from '@util/alerts/ratingReminders';

import { useUnreadCount } from './useUnreadCount';

/** Pushes, the icon's badge, and reminders of queued ratings. */
export function useDeviceAlerts(isAllowed: boolean): void {
    const {
        conversations,
        user: { id: userId }
    } = useAccount();
    const unread = useUnreadCount();
    const isOnline = useStore(conversations.connection.store, ({ status }) => status === 'online');

    useEffect(() => answerPushes(userId), [userId]);
    useEffect(() => (isAllowed && isOnline ? registerDevice() : undefined), [isAllowed, isOnline]);
    useEffect(
        () => (isAllowed ? remindOfRatings(conversations.outbox, userId) : undefined),
        [isAllowed, conversations, userId]
    );
    useEffect(() => void inTurn(() => setBadgeCountAsync(unread)).catch(console.warn), [unread, isAllowed]);

    // Android also unmounts the app when it is merely closed, and pushes must outlive that.
    useEffect(
        () => () => {
            if (useSession.getState().user?.id !== userId) silenceDevice();
        },
        [userId]
    );
}
