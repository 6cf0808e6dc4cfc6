import { Vibration } from 'react-native';

import { PUSH_CHANNEL_ID } from '@quietword/contract';
import * as Notifications from 'expo-notifications';

import type { PushData } from '@quietword/contract';

export interface Ringing {
    title: string;
    body: string;
    data: PushData;
    /** A push is on its way, with the same words and a sound. */
    isPushed: boolean;
}

/** Draws the eye to a problem while the app is open. */
export function ring({ isPushed, ...content }: Ringing): void {
    Vibration.vibrate([0, 300, 150, 300]);
    if (isPushed) return;
    const request = {
        content: { ...content, data: { ...content.data }, sound: true },
        trigger: { channelId: PUSH_CHANNEL_ID }
    };
    Notifications.scheduleNotificationAsync(request).catch(console.warn);
}
