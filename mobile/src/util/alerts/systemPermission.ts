import { Linking } from 'react-native';

import { PUSH_CHANNEL_ID } from '@quietword/contract';
import * as Notifications from 'expo-notifications';

import { i18n } from '../language/readerLanguage';

import type { Permission } from './permission';

/** Android needs it before the question and before any push. It does nothing on iOS. */
export async function createChannel(): Promise<void> {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
        name: i18n.t('alerts.push'),
        importance: Notifications.AndroidImportance.HIGH
    });
}

export async function readPermission(): Promise<Permission> {
    // On Android, `granted` stays true when notifications are switched off in the settings, and `status` doesn't.
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'askable' : 'refused';
    const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNEL_ID);
    return status === 'denied' || channel?.importance === Notifications.AndroidImportance.NONE ? 'refused' : 'granted';
}

export async function askPermission(): Promise<void> {
    await createChannel();
    await Notifications.requestPermissionsAsync();
}

export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
