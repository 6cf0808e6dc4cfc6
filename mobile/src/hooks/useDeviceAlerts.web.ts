import { useEffect } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import { notifyInBackground } from '@util/alerts/browserNotices';
import { navigationRef } from '@util/navigation/navigate';
import { tabs, tabsOfRole } from '@util/navigation/screenMap';

import { useUnreadCount } from './useUnreadCount';

/** The tab's title, and notifications while the tab is in the background. */
export function useDeviceAlerts(isAllowed: boolean): void {
    const { t } = useTranslation();
    const {
        conversations,
        user: { id: userId, role, notifyByPush }
    } = useAccount();
    const unread = useUnreadCount();

    useEffect(
        () => (isAllowed && notifyByPush ? notifyInBackground(conversations, userId) : undefined),
        [isAllowed, notifyByPush, conversations, userId]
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
