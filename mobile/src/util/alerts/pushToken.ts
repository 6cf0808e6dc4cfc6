import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import { call } from '../account/session';
import { inTurn } from './pushes';
import { createChannel } from './systemPermission';

async function sendToken({ data }: Notifications.DevicePushToken): Promise<void> {
    await call('setDevice', { body: { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) } });
}

let changes: Notifications.EventSubscription | undefined;

/** Gives the server this device's token, now and whenever the system replaces it. */
export function registerDevice(): Promise<void> {
    changes?.remove();
    changes = Notifications.addPushTokenListener((token) => void sendToken(token).catch(console.warn));
    // Without a network the token can take for ever, so it must not hold up the turns.
    return inTurn(createChannel).then(Notifications.getDevicePushTokenAsync).then(sendToken);
}

/** A push service accepts pushes that the phone won't show, and the server would then send no mail. */
export async function withdrawDevice(): Promise<void> {
    changes?.remove();
    await call('clearDevice', {});
}
