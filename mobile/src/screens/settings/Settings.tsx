import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Icon from '@components/images/Icon';
import Logo from '@components/images/Logo';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Row from '@components/lists/Row';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Spinner from '@components/status/Spinner';
import UserText from '@components/text/UserText';

import { signOut } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';

const PAGES = [
    { screen: 'Password', icon: 'key-outline', title: 'account.password' },
    { screen: 'Notifications', icon: 'notifications-outline', title: 'settings.notifications' },
    { screen: 'Language', icon: 'language-outline', title: 'settings.language' },
    { screen: 'Privacy', icon: 'lock-closed-outline', title: 'settings.privacy' }
] as const;

const onward = <Icon name='chevron-forward' tone='muted' />;

export default function Settings(): ReactElement {
    const { t } = useTranslation();
    const { user, conversations } = useAccount();
    const [isAsking, setAsking] = useState(false);
    const leave = useAction(signOut, { toastsErrors: true });

    function askOrLeave(): void {
        if (conversations.outbox.store.getState().items.length > 0) setAsking(true);
        else leave.run();
    }

    return (
        <Screen isRoot title={t('common.tabs.settings')}>
            <ScrollBody rows>
                <Row
                    title={user.displayName}
                    leading={<Logo name={user.displayName} />}
                    trailing={onward}
                    onPress={() => goTo('Profile')}
                >
                    <UserText variant='caption' tone='muted' inRow>
                        {user.email}
                    </UserText>
                </Row>
                {PAGES.map(({ screen, icon, title }) => (
                    <Row
                        key={screen}
                        title={t(title)}
                        leading={<Icon name={icon} />}
                        trailing={onward}
                        onPress={() => goTo(screen)}
                    />
                ))}
                <Row
                    title={t('settings.signOut')}
                    leading={leave.isBusy ? <Spinner /> : <Icon name='log-out-outline' />}
                    onPress={askOrLeave}
                />
                <Row
                    title={t('settings.deleteAccount')}
                    leading={<Icon name='trash-outline' tone='accent' />}
                    trailing={onward}
                    onPress={() => goTo('DeleteAccount')}
                />
            </ScrollBody>
            {isAsking && (
                <ConfirmSheet
                    title={t('settings.signOut')}
                    text={t('settings.unsent')}
                    confirmLabel={t('settings.signOut')}
                    action={leave}
                    onClose={() => setAsking(false)}
                />
            )}
        </Screen>
    );
}
