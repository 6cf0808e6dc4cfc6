import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

import { navigationRef } from '../navigation/navigate';
import { openPushed } from './openPushed';
import { threadOnScreen } from './threadOnScreen';

import type { PushData } from '@quietword/contract';

/** One user's clean-up must end before the next one's set-up starts. */
export const inTurn = pLimit(1);

/** Needs no server, so it also holds after a sign-out that the server never heard of. */
export function silenceDevice(): void {
    void inTurn(() =>
        Promise.allSettled([
            Notifications.unregisterForNotificationsAsync(),
            Notifications.cancelAllScheduledNotificationsAsync(),
            Notifications.dismissAllNotificationsAsync(),
            Notifications.setBadgeCountAsync(0)
        ])
    );
}

/** On Android a count of 0 clears the whole tray, reminders too, and the icon's dot follows the tray anyway. */
export async function showBadge(count: number): Promise<void> {
    if (count > 0 || Platform.OS === 'ios') await inTurn(() => Notifications.setBadgeCountAsync(count));
}

function dataOf({ request }: Notifications.Notification): Partial<PushData> {
    return request.content.data ?? {};
}

/** Shows this user's pushes while the app is open, and opens the thread of one that is tapped. Returns the way to stop. */
export function answerPushes(userId: string): () => void {
    Notifications.setNotificationHandler({
        async handleNotification(notification) {
            const data = dataOf(notification);
            const isNews = data.userId === userId && (!data.feedbackId || data.feedbackId !== threadOnScreen());
            return { shouldShowBanner: isNews, shouldShowList: isNews, shouldPlaySound: isNews, shouldSetBadge: false };
        }
    });

    // The tap that launched the app can be both stored and announced.
    let lastTapId: string | undefined;
    function open(tap: Notifications.NotificationResponse | null): void {
        if (!tap || !navigationRef.isReady()) return;
        Notifications.clearLastNotificationResponse();
        if (tap.notification.request.identifier === lastTapId) return;
        lastTapId = tap.notification.request.identifier;

        const data = dataOf(tap.notification);
        if (data.userId === userId) openPushed(data);
    }

    const openStored = (): void => open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    const stopWaiting = navigationRef.addListener('ready', openStored);
    openStored();

    return () => {
        taps.remove();
        stopWaiting();
        Notifications.setNotificationHandler(null);
    };
}
