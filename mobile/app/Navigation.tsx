import { type ReactElement, useMemo } from 'react';

import { DefaultTheme, getStateFromPath, NavigationContainer } from '@react-navigation/native';

import { useSession } from '@util/account/session';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { navigationRef } from '@util/navigation/navigate';
import { signedOutScreens } from '@util/navigation/screenMap';
import { palette } from '@util/theme';

import { linkingFor, screensOverTabs, screensWithoutRole } from './linking';
import RoleTabs from './RoleTabs';
import { named } from './screens';
import ScreenStack from './ScreenStack';

const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: palette.accent, background: palette.white }
};

export default function Navigation(): ReactElement {
    const role = useSession(({ user }) => user?.role);
    const isGuest = useSession(({ user }) => user?.isGuest ?? false);
    const landingPath = useSession((session) => session.landingPath);
    const direction = useReaderLanguage((reader) => reader.direction);
    const linking = useMemo(() => linkingFor(role, isGuest), [role, isGuest]);
    // After a sign-in or a sign-out, the address that launched the app no longer counts.
    const initialState =
        landingPath === null ? undefined : (getStateFromPath(landingPath, linking.config) ?? { routes: [] });

    return (
        <NavigationContainer
            ref={navigationRef}
            linking={linking}
            initialState={initialState}
            direction={direction}
            theme={theme}
            documentTitle={{ enabled: false }}
        >
            <ScreenStack
                screens={
                    role
                        ? [['Tabs', RoleTabs], ...named(screensOverTabs(isGuest))]
                        : named(role === null ? screensWithoutRole : signedOutScreens)
                }
            />
        </NavigationContainer>
    );
}
