import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAccount } from '@providers/AccountProvider';
import LocationProvider from '@providers/LocationProvider';
import { useAlerts } from '@hooks/useAlerts';
import { useIsWide } from '@hooks/useIsWide';
import { useLiveReads } from '@hooks/useLiveReads';

import TabBar from '@components/TabBar';
import TabPage from '@components/TabPage';
import InboxPanes from '@screens/feedback/InboxPanes';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { type ScreenParams, type TabName, tabs, tabsOfRole } from '@util/navigation/screenMap';

import { named, screens } from './screens';
import ScreenStack from './ScreenStack';

const Tabs = createBottomTabNavigator();
const PRELOAD_AFTER_MS = 1000;

export default function RoleTabs(): ReactElement {
    const role = useAccount().user.role ?? 'consumer';
    const isWide = useIsWide();
    const railSide = useReaderLanguage(({ direction }) => (direction === 'rtl' ? 'right' : 'left'));
    useLiveReads();
    useAlerts();

    // Once the first screen is up, the role's other screens are fetched, so that they open at once and offline.
    useEffect(() => {
        const names = tabsOfRole[role].flatMap((tab) => tabs[tab].screens);
        const timer = setTimeout(
            () => void Promise.allSettled(names.map((name) => screens[name].preload())),
            PRELOAD_AFTER_MS
        );
        return () => clearTimeout(timer);
    }, [role]);

    return (
        <LocationProvider>
            <Tabs.Navigator
                backBehavior='history'
                tabBar={(props) => <TabBar {...props} />}
                screenOptions={{ headerShown: false, tabBarPosition: isWide ? railSide : 'bottom' }}
            >
                {tabsOfRole[role].map((tab) => (
                    <Tabs.Screen key={tab} name={tab} component={TabStack} />
                ))}
            </Tabs.Navigator>
        </LocationProvider>
    );
}

const besideInbox: ComponentProps<typeof ScreenStack>['layout'] = ({ state, children }) => {
    const params = state.routes[state.index]?.params as ScreenParams['Thread'] | undefined;
    return <InboxPanes openId={params?.feedbackId}>{children}</InboxPanes>;
};

function TabStack({ route }: { route: { name: string } }): ReactElement {
    const tab = route.name as TabName;
    return (
        <TabPage>
            <ScreenStack screens={named(tabs[tab].screens)} layout={tab === 'inbox' ? besideInbox : undefined} />
        </TabPage>
    );
}
