import { StyleSheet } from 'react-native';

import { createStackNavigator } from '@react-navigation/stack';

import Coverable from '@components/layout/Coverable';
import ScreenErrorBoundary from '@components/layout/ScreenErrorBoundary';

import { detaching } from '@util/navigation/detaching';
import { isInboxRoute } from '@util/navigation/inboxAddress';
import { palette } from '@util/theme';

import type { Route } from '@react-navigation/native';
import type { ComponentProps, ComponentType, ReactElement } from 'react';

interface ScreenStackProps {
    /** The first is the stack's root. */
    screens: [name: string, component: ComponentType<never>][];
    layout?: ComponentProps<typeof Stack.Navigator>['layout'];
}

const Stack = createStackNavigator();

export default function ScreenStack({ screens, layout }: ScreenStackProps): ReactElement {
    return (
        <Stack.Navigator
            layout={layout}

            screenOptions={{ ...detaching, headerShown: false, cardStyle: styles.card }}
        >
            {screens.map(([name, component]) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    component={component as ComponentType}
                    layout={name === 'Tabs' ? undefined : freshPerParams}
                />
            ))}
        </Stack.Navigator>
    );
}

/** A screen that is pointed at another place or thread starts afresh. */
function freshPerParams({ route, children }: { route: Route<string>; children: ReactElement }): ReactElement {
    // The Inbox's filters ride in the address of both its screens, and point at nothing.
    const subject = isInboxRoute(route)
        ? (route.params as { feedbackId?: string } | undefined)?.feedbackId
        : route.params;

    return (
        <Coverable>
            <ScreenErrorBoundary key={JSON.stringify(subject)}>{children}</ScreenErrorBoundary>
        </Coverable>
    );
}

const styles = StyleSheet.create({
    // Without the flex, a web page grows with its content and its lists never scroll.
    card: { flex: 1, backgroundColor: palette.white }
});
