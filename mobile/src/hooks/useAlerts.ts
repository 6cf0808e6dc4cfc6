import { useEffect } from 'react';

import { useAccount } from '@providers/AccountProvider';

import { announceNews, ringForProblems, tellOfRefusals } from '@util/alerts/foregroundNotices';
import { keepAwake, useKeepsAwake } from '@util/alerts/keepAwake';
import { usePermission } from '@util/alerts/permission';

import { useDeviceAlerts } from './useDeviceAlerts';
import { useDeviceStatus } from './useDeviceStatus';
import { useDuty } from './useDuty';
import { useIsForeground } from './useIsForeground';
import { usePushRegistration } from './usePushRegistration';

/** Everything that tells the user of news, whichever screen is open. It never asks for permission. Mount it once while signed in. */
export function useAlerts(): void {
    const { conversations, user } = useAccount();
    const { isOnDuty } = useDuty();
    const isPushed = useDeviceStatus() === 'working';
    const isForeground = useIsForeground();
    // A browser lets go of the screen whenever the page is hidden.
    const staysAwake = useKeepsAwake(({ isOn }) => isOn) && user.role === 'business' && isForeground;
    const rings = isOnDuty && user.role === 'business' && user.notifyByPush;

    usePushRegistration();
    useEffect(() => announceNews(conversations, user.id), [conversations, user.id]);
    useEffect(
        () => (rings ? ringForProblems(conversations, user.id, isPushed) : undefined),
        [rings, conversations, user.id, isPushed]
    );
    useEffect(() => (staysAwake ? keepAwake() : undefined), [staysAwake]);
    useEffect(() => tellOfRefusals(conversations.outbox), [conversations]);
    useDeviceAlerts({ isAllowed: usePermission() === 'granted', isPushed, isOnDuty });
}
