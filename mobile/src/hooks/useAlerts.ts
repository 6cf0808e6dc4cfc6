import { useEffect } from 'react';

import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import { call, keepUser } from '@util/account/session';
import { announceNews, tellOfRefusals } from '@util/alerts/foregroundNotices';
import { refreshPermission, usePermission } from '@util/alerts/permission';
import { useReaderLanguage } from '@util/language/readerLanguage';

import { useDeviceAlerts } from './useDeviceAlerts';
import { useIsForeground } from './useIsForeground';

/** Everything that tells the user of news, whichever screen is open. It never asks for permission. Mount it once while signed in. */
export function useAlerts(): void {
    const { conversations, user } = useAccount();
    const language = useReaderLanguage((reader) => reader.language);
    const isOnline = useStore(conversations.connection.store, ({ status }) => status === 'online');
    const isForeground = useIsForeground();

    // The user may come back from the system's settings.
    useEffect(() => void refreshPermission().catch(console.warn), [isForeground]);

    // Pushes and mail come in the language of the device that was used last.
    useEffect(() => {
        if (isOnline && isForeground && user.language !== language) {
            call('changeMe', { body: { language } }).then(keepUser, console.warn);
        }
    }, [isOnline, isForeground, user.language, language]);

    useEffect(() => announceNews(conversations, user.id), [conversations, user.id]);
    useEffect(() => tellOfRefusals(conversations.outbox), [conversations]);
    useDeviceAlerts(usePermission() === 'granted');
}
