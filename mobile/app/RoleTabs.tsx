import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';

import { useAccount } from '@providers/AccountProvider';
import TrackerProvider from '@providers/TrackerProvider';
import { useAlerts } from '@hooks/useAlerts';
import { useIsWide } from '@hooks/useIsWide';
import { useLiveQueries } from '@hooks/useLiveQueries';
import { useTabs } from '@hooks/useTabs';

import Coverable from '@components/layout/Coverable';
import TabBar from '@components/layout/TabBar';
import InboxPanes from '@screens/feedback/InboxPanes';

import { navigationRef } from '@util/navigation/navigate';
import { type ScreenParams, type TabName, tabs } from '@util/navigation/screenMap';

import { named, screens } from './screens';
import ScreenStack from './ScreenStack';

const Tabs = createBottomTabNavigator();
/** It only puts the rail first in its row, which a mirrored layout shows at the right. */
const RAIL_SIDE = 'left';
const PRELOAD_AFTER_MS = 1000;
/** Signing out works offline, and ends here. */
const ALSO_PRELOADED = ['SignIn'] as const;

export default function RoleTabs(): ReactElement {
    const role = useAccount().user.role ?? 'consumer';
    const isWide = useIsWide();
    const shownTabs = useTabs();
    useLiveQueries();
    useAlerts();

    // Once the first screen is up, the role's other screens are fetched, so that they open at once and offline.
    useEffect(() => {
        const names = shownTabs.flatMap((tab) => tabs[tab].screens);
        let isCurrent = true;
        const timer = setTimeout(async () => {
            await Promise.allSettled([...names, ...ALSO_PRELOADED].map((name) => screens[name].preload()));
            // The Inbox is the heaviest screen and the one that a manager is in a hurry for, so it is drawn ahead too.
            if (isCurrent && role === 'business') navigationRef.dispatch(CommonActions.preload('inbox'));
        }, PRELOAD_AFTER_MS);
        return () => {
            isCurrent = false;
            clearTimeout(timer);
        };
    }, [role, shownTabs]);

    return (
        <TrackerProvider>
            <Tabs.Navigator
                backBehavior='history'
                tabBar={(props) => <TabBar {...props} />}
                screenOptions={{ headerShown: false, tabBarPosition: isWide ? RAIL_SIDE : 'bottom' }}
            >
                {shownTabs.map((tab) => (
                    <Tabs.Screen key={tab} name={tab} component={TabStack} />
                ))}
            </Tabs.Navigator>
        </TrackerProvider>
    );
}

const besideInbox: ComponentProps<typeof ScreenStack>['layout'] = ({ state, children }) => {
    const params = state.routes[state.index]?.params as ScreenParams['Thread'] | undefined;
    return <InboxPanes openId={params?.feedbackId}>{children}</InboxPanes>;
};

function TabStack({ route }: { route: { name: string } }): ReactElement {
    const tab = route.name as TabName;
    return (
        <Coverable role='main'>
            <ScreenStack screens={named(tabs[tab].screens)} layout={tab === 'inbox' ? besideInbox : undefined} />
        </Coverable>
    );
}
