import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AccountProvider from '@providers/AccountProvider';
import { useStartUp } from '@hooks/useStartUp';

import Directed from '@components/layout/Directed';
import GestureRoot from '@components/layout/GestureRoot';
import Pending from '@components/status/Pending';
import Toast from '@components/status/Toast';

import { useSession } from '@util/account/session';
import { paperTheme } from '@util/paperTheme';

import Navigation from './Navigation';

import type { ReactElement } from 'react';

export default function Root(): ReactElement {
    const startUp = useStartUp();
    // Each session gets fresh screens, so nothing of one user is left for the next.
    const sessionNumber = useSession((session) => session.number);

    return (
        <GestureRoot>
            <SafeAreaProvider>
                <ThemeProvider theme={paperTheme}>
                    <Directed>
                        <StatusBar style='dark' />
                        {startUp.isReady ? (
                            <AccountProvider key={sessionNumber}>
                                <Navigation />
                            </AccountProvider>
                        ) : (
                            <Pending error={startUp.error} onRetry={startUp.retry} />
                        )}
                        <Toast />
                    </Directed>
                </ThemeProvider>
            </SafeAreaProvider>
        </GestureRoot>
    );
}
