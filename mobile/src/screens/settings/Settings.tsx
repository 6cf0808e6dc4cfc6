import { type ReactElement, useState } from 'react';

import { hasTypedWords } from '@quietword/client/thread/drafts';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Icon, { type IconName } from '@components/images/Icon';
import Logo from '@components/images/Logo';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Row from '@components/lists/Row';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Spinner from '@components/status/Spinner';
import Tag from '@components/status/Tag';
import UserText from '@components/text/UserText';
import TeamSettings from '@screens/team/TeamSettings';

import { call, signOut } from '@util/account/session';
import { shareFile } from '@util/export/shareFile';
import { goTo } from '@util/navigation/navigate';

const onward = <Icon name='chevron-forward' tone='muted' />;

/** A rating's draft, or an edit's. */
const holdsText = (draft: unknown): boolean => Boolean((draft as { text?: string } | undefined)?.text?.trim());

export default function Settings(): ReactElement {
    const { t } = useTranslation();
    const { user, conversations, drafts } = useAccount();
    const [warning, setWarning] = useState<string | null>(null);
    const leave = useAction(() => signOut(), { toastsErrors: true });
    const download = useAction(
        async () => shareFile(await call('exportMe', {}), 'quietword-data.json', 'application/json'),
        {
            toastsErrors: true
        }
    );
    const name = user.displayName || t('common.guest');

    function askOrLeave(): void {
        const typed = drafts.store.getState();
        const isQueued = conversations.outbox.store.getState().items.length > 0;
        if (user.email === null) setWarning(t('settings.noWayBack'));
        else if (isQueued || hasTypedWords(typed) || Object.values(typed).some(holdsText))
            setWarning(t('settings.unsent'));
        else leave.run();
    }

    return (
        <Screen isRoot title={t('common.tabs.settings')}>
            <ScrollBody rows>
                {!user.isGuest && (
                    <Row
                        title={name}
                        leading={<Logo name={name} />}
                        trailing={onward}
                        onPress={() => goTo('Profile')}
                    />
                )}
                {user.role === 'business' && <TeamSettings />}
                <Row
                    title={t('account.email')}
                    leading={<Icon name='mail-outline' />}
                    trailing={onward}
                    onPress={() => goTo('Email')}
                >
                    {user.email !== null && (
                        <UserText variant='caption' tone='muted' inRow>
                            {user.email}
                        </UserText>
                    )}
                    {!user.emailVerified && (
                        <Tag
                            icon='alert-circle'
                            tone='waiting'
                            label={t(user.email === null ? 'email.missing' : 'email.unconfirmed')}
                        />
                    )}
                </Row>
                {user.isGuest && (
                    <Page icon='log-in-outline' title={t('account.signIn')} onPress={() => goTo('SignIn')} />
                )}
                {user.email !== null && (
                    <Page icon='key-outline' title={t('account.password')} onPress={() => goTo('Password')} />
                )}
                <Page
                    icon='notifications-outline'
                    title={t('settings.notifications')}
                    onPress={() => goTo('Notifications')}
                />
                <Page icon='language-outline' title={t('settings.language')} onPress={() => goTo('Language')} />
                <Page icon='lock-closed-outline' title={t('settings.privacy')} onPress={() => goTo('Privacy')} />
                <Page icon='document-text-outline' title={t('terms.title')} onPress={() => goTo('Terms')} />
                <Row
                    title={t('settings.download')}
                    leading={download.isBusy ? <Spinner /> : <Icon name='download-outline' />}
                    onPress={download.run}
                />
                {!user.isGuest && (
                    <Row
                        title={t('settings.signOut')}
                        leading={leave.isBusy ? <Spinner /> : <Icon name='log-out-outline' />}
                        onPress={askOrLeave}
                    />
                )}
                <Page
                    icon='trash-outline'
                    title={t(user.isGuest ? 'guest.erase' : 'settings.deleteAccount')}
                    onPress={() => goTo('DeleteAccount')}
                />
            </ScrollBody>
            {warning !== null && (
                <ConfirmSheet
                    title={t('settings.signOut')}
                    text={warning}
                    confirmLabel={t('settings.signOut')}
                    action={leave}
                    onClose={() => setWarning(null)}
                />
            )}
        </Screen>
    );
}

function Page({ icon, title, onPress }: { icon: IconName; title: string; onPress: () => void }): ReactElement {
    return <Row title={title} leading={<Icon name={icon} />} trailing={onward} onPress={onPress} />;
}
