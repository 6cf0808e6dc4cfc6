import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import { call } from '../account/session';
import { goTo, navigationRef } from '../navigation/navigate';
import { createTurns } from '../turns';
import { createChannel } from './systemPermission';
import { threadOnScreen } from './threadOnScreen';

import type { PushData } from '@quietword/contract';

/** One user's clean-up must end before the next one's set-up starts. */
export const inTurn = createTurns();

async function sendToken({ data }: Notifications.DevicePushToken): Promise<void> {
    await call('setDevice', { body: { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) } });
}

/** Gives the server this device's token, now and whenever it changes. Returns the way to stop. */
export function registerDevice(): () => void {
    const changes = Notifications.addPushTokenListener((token) => void sendToken(token).catch(console.warn));
    // Without a network the token can take for ever, so it must not hold up the turns.
    inTurn(createChannel).then(Notifications.getDevicePushTokenAsync).then(sendToken).catch(console.warn);
    return () => changes.remove();
}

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

        const { feedbackId, userId: recipientId } = dataOf(tap.notification);
        if (feedbackId && recipientId === userId) goTo('Thread', { feedbackId });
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
