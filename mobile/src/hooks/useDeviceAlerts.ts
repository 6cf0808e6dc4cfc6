import { useEffect } from 'react';

import { useAccount } from '@providers/AccountProvider';

import { useSession } from '@util/account/session';
import { answerPushes, showBadge, silenceDevice } from '@util/alerts/pushes';
import { remindOfRatings } from '@util/alerts/ratingReminders';

import { useUnreadCount } from './useUnreadCount';

export interface AlertState {
    isAllowed: boolean;
    /** The server's pushes reach this device. */
    isPushed: boolean;
    isOnDuty: boolean;
}

/** Pushes, the icon's badge, and reminders of queued ratings. */
export function useDeviceAlerts({ isAllowed }: AlertState): void {
    const {
        conversations,
        user: { id: userId }
    } = useAccount();
    const unread = useUnreadCount();

    useEffect(() => answerPushes(userId), [userId]);
    useEffect(
        () => (isAllowed ? remindOfRatings(conversations.outbox, userId) : undefined),
        [isAllowed, conversations, userId]
    );
    useEffect(() => void showBadge(unread).catch(console.warn), [unread, isAllowed]);

    // Android also unmounts the app when it is merely closed, and pushes must outlive that.
    useEffect(
        () => () => {
            if (useSession.getState().user?.id !== userId) silenceDevice();
        },
        [userId]
    );
}
