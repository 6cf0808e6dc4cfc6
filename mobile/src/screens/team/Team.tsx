import { type ReactElement, useEffect, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useAllPages } from '@hooks/useAllPages';
import { useApi, useApiPages, useRefresh } from '@hooks/useApi';
import { useDuty } from '@hooks/useDuty';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';
import { useWorkplaces } from '@hooks/useTabs';

import Button from '@components/controls/Button';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { palette, space } from '@util/theme';
import { showToast } from '@util/toast';

import InviteSheet from './InviteSheet';
import MemberRow from './MemberRow';
import RemovalSheet from './RemovalSheet';

import type { Member, Reach } from '@quietword/contract';
import type { ScreenProps } from '@util/navigation/screenMap';

interface ShownInvitation {
    url: string;
    /** Who was in the team when it was made. */
    known: string[];
}

// The owner holds up the code, and waits to see the member arrive.
const WATCH_EVERY_MS = 2000;

export default function Team({ route }: ScreenProps<'Team'>): ReactElement {
    const { t } = useTranslation();
    const { user } = useAccount();
    const params = { id: route.params.placeId };
    const place = useWorkplaces().find(({ id }) => id === params.id);
    const owner: Member = { userId: user.id, displayName: user.displayName, onDuty: useDuty().isOnDuty };
    const {
        items: members,
        isLoading,
        error,
        refresh: retry
    } = useAllPages(useApiPages('listMembers', { params, query: {} }));
    const reaches = useApi('listReach', { params }).data?.items;
    const refresh = useRefresh();
    const [invitation, setInvitation] = useState<ShownInvitation | null>(null);
    const [removing, setRemoving] = useState<Member | null>(null);
    useRefreshWhileShown('listMembers');
    useRefreshWhileShown('listReach');

    const invite = useAction(
        async () => {
            const { url } = await call('createInvitation', { params });
            setInvitation({ url, known: members.map(({ userId }) => userId) });
        },
        { toastsErrors: true }
    );
    const revoke = useAction(() => call('revokeInvitations', { params }).then(() => showToast(t('team.revoked'))), {
        toastsErrors: true
    });

    const newcomer = invitation && members.find(({ userId }) => !invitation.known.includes(userId))?.displayName;
    const isInviting = invitation !== null && !newcomer;
    useEffect(() => {
        if (!isInviting) return;
        const timer = setInterval(() => void refresh(['listMembers', 'listReach']), WATCH_EVERY_MS);
        return () => clearInterval(timer);
    }, [isInviting, refresh]);

    const reachOf = (member: Member): Reach | undefined =>
        reaches?.find(({ userId }) => userId === member.userId)?.reach;
    const onDuty = [owner, ...members].filter((member) => member.onDuty);
    const isUnheard =
        reaches !== undefined && !(onDuty.length > 0 ? onDuty : [owner]).some((member) => reachOf(member) === 'push');

    function remove(member: Member): void {
        setInvitation(null);
        setRemoving(member);
    }

    return (
        <Screen title={t('team.title')} subtitle={place?.name}>
            {isLoading || (error && members.length === 0) ? (
                <Pending error={error} onRetry={retry} />
            ) : (
                <ScrollBody rows>
                    <View style={styles.head}>
                        <Text tone='muted'>{t('team.intro')}</Text>
                        {Boolean(newcomer) && (
                            <Notice
                                kind='good'
                                icon='checkmark-circle-outline'
                                text={t('team.joined', { name: newcomer })}
                            />
                        )}
                        {isUnheard && (
                            <Notice kind='waiting' icon='notifications-off-outline' text={t('team.nobodyReached')} />
                        )}
                        <Button
                            icon='person-add-outline'
                            label={t('team.invite')}
                            onPress={invite.run}
                            isBusy={invite.isBusy}
                        />
                    </View>
                    <MemberRow member={owner} reach={reachOf(owner)} />
                    {members.map((member) => (
                        <MemberRow
                            key={member.userId}
                            member={member}
                            reach={reachOf(member)}
                            onRemove={() => remove(member)}
                        />
                    ))}
                    <Button kind='plain' label={t('team.revoke')} onPress={revoke.run} isBusy={revoke.isBusy} />
                </ScrollBody>
            )}
            {isInviting && <InviteSheet url={invitation.url} onClose={() => setInvitation(null)} />}
            {removing && (
                <RemovalSheet
                    placeId={params.id}
                    userId={removing.userId}
                    title={t('team.removeQuestion', { name: removing.displayName })}
                    text={t('team.removeHint')}
                    confirmLabel={t('team.remove')}
                    onClose={() => setRemoving(null)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ head: { gap: space.m, padding: space.m, backgroundColor: palette.white } });
