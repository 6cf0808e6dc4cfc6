import { useEffect } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import { useSession } from '@util/account/session';
import { notifyInBackground } from '@util/alerts/browserNotices';
import { prepareChime } from '@util/alerts/chime';
import { silenceBrowser } from '@util/alerts/pushWorker';
import { isPhoneBrowser } from '@util/device/isPhoneBrowser';
import { navigationRef } from '@util/navigation/navigate';
import { tabs, tabsOfRole } from '@util/navigation/screenMap';

import { useUnreadCount } from './useUnreadCount';

import type { AlertState } from './useDeviceAlerts';

/** The tab's title and the icon's badge, and notifications while the tab is in the background. */
export function useDeviceAlerts({ isAllowed, isPushed, isOnDuty }: AlertState): void {
    const { t } = useTranslation();
    const {
        conversations,
        user: { id: userId, role, notifyByPush }
    } = useAccount();
    const unread = useUnreadCount();

    // Phones' browsers notify only through a service worker.
    const notifies = isAllowed && notifyByPush && isOnDuty && !isPushed && !isPhoneBrowser;

    useEffect(
        () => (notifies ? notifyInBackground(conversations, userId) : undefined),
        [notifies, conversations, userId]
    );

    useEffect(() => {
        if (role !== 'business') return;
        addEventListener('click', prepareChime, { capture: true });
        return () => removeEventListener('click', prepareChime, { capture: true });
    }, [role]);

    // Only an installed app has a badge.
    useEffect(() => void navigator.setAppBadge?.(unread).catch(() => {}), [unread]);

    useEffect(
        () => () => {
            if (isAllowed && useSession.getState().user?.id !== userId) silenceBrowser();
        },
        [isAllowed, userId]
    );

    useEffect(() => {
        const appName = t('common.appName');
        function retitle(): void {
            const screen = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
            const tab = role && tabsOfRole[role].find((name) => tabs[name].screens.some((held) => held === screen));
            const title = tab ? `${t(`common.tabs.${tab}`)} · ${appName}` : appName;
            document.title = unread > 0 ? `(${unread}) ${title}` : title;
        }

        retitle();
        const stop = navigationRef.addListener('state', retitle);
        return () => {
            stop();
            document.title = appName;
        };
    }, [role, t, unread]);
}
