import AccountProvider from '@providers/AccountProvider';
import TrackerProvider from '@providers/TrackerProvider';

import Toast from '@components/status/Toast';

import { useSession } from '@util/account/session';

import Frame from './Frame';
import { NotAGuest, Suspended } from './later';
import Screens from './Screens';

import type { ReactElement } from 'react';

export default function CardPage(): ReactElement {
    const isGuest = useSession(({ user }) => user?.role === 'consumer');
    // Nothing of one person's is left on the screen for the next.
    const sessionNumber = useSession(({ number }) => number);
    const isSuspended = useSession(({ endedBy }) => endedBy === 'suspended');
    const reason = useSession(({ suspensionReason }) => suspensionReason);

    return (
        <Frame>
            {isSuspended && <Suspended reason={reason} />}
            <AccountProvider key={sessionNumber}>
                <TrackerProvider>{isGuest ? <Screens /> : <NotAGuest />}</TrackerProvider>
            </AccountProvider>
            <Toast />
        </Frame>
    );
}
