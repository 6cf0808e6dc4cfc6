import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import PinCheck from '@components/map/PinCheck';
import EmptyState from '@components/status/EmptyState';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { call } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';
import { writeCoordinates } from '@util/typed/coordinates';

import BurstRow from './BurstRow';
import Position from './Position';
import SuspendSheet, { type Suspect } from './SuspendSheet';
import { useVerdict } from './useVerdict';
import Verdicts from './Verdicts';

import type { Flag } from '@quietword/contract';

export default function Flags(): ReactElement {
    const { t } = useTranslation();
    const [suspect, setSuspect] = useState<Suspect | null>(null);
    const [list, setList] = useState<'listFlags' | 'listSuspendedGroups'>('listFlags');
    const flags = useApiPages(list, { query: {} });
    useRefreshWhileShown(list);

    return (
        <Screen isRoot title={t('common.tabs.flags')}>
            <Choice
                scrolls
                label={t('operator.status')}
                options={[
                    { value: 'listFlags', label: t('operator.open') },
                    { value: 'listSuspendedGroups', label: t('operator.suspendedGroups') }
                ]}
                value={list}
                onChange={setList}
            />
            <PagedList
                source={flags}
                renderItem={(flag) =>
                    flag.group ? (
                        <BurstRow key={flag.id} flag={flag} group={flag.group} onSuspend={setSuspect} />
                    ) : (
                        <FlagRow key={flag.id} flag={flag} onSuspend={setSuspect} />
                    )
                }
                empty={
                    <EmptyState
                        icon='flag-outline'
                        title={t(list === 'listFlags' ? 'operator.noFlags' : 'operator.noGroups')}
                    />
                }
            />
            {suspect && <SuspendSheet suspect={suspect} onClose={() => setSuspect(null)} />}
        </Screen>
    );
}

interface FlagRowProps {
    flag: Flag;
    onSuspend: (suspect: Suspect) => void;
}

function FlagRow({ flag, onSuspend }: FlagRowProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { id, feedbackId, placeId, placeName, accusedId, reporterName } = flag;
    const accusedName = flag.accusedName || t('common.guest');
    const dismiss = useVerdict(() => call('dismissFlag', { params: { id } }), t('operator.dismissed'));

    return (
        <Row title={placeName} leading={<Logo name={placeName} />}>
            <UserText inRow variant='caption' tone='muted'>
                {flag.address}
            </UserText>
            <Tag icon='flag' tone='waiting' label={t(`operator.flagKinds.${flag.kind}`)} />
            {flag.kind === 'moved' ? (
                <>
                    <Position>{flag.reason}</Position>
                    <Text selectable>{t('operator.nowAt', { position: writeCoordinates(flag) })}</Text>
                    <PinCheck address={flag.address} pin={flag} />
                </>
            ) : (
                <UserText inRow>{flag.reason}</UserText>
            )}
            <Line>
                <Tag icon='time-outline' label={formats.moment(flag.createdAt)} />
                {reporterName !== null && (
                    <Tag
                        icon='person-outline'
                        label={t('operator.reportedBy', { name: reporterName || t('common.guest') })}
                    />
                )}
                {accusedId === null && <Tag icon='trash-outline' label={t('operator.accountGone')} />}
            </Line>
            <Verdicts>
                <Button kind='outlined' label={t('operator.dismiss')} onPress={dismiss.run} isBusy={dismiss.isBusy} />
                {feedbackId !== null && (
                    <Button
                        kind='plain'
                        label={t('operator.openThread')}
                        onPress={() => goTo('Thread', { feedbackId })}
                    />
                )}
                {flag.against === 'business' && (
                    <Button
                        kind='plain'
                        label={t('operator.suspendPlace')}
                        onPress={() => onSuspend({ kind: 'place', id: placeId, name: placeName })}
                    />
                )}
                {accusedId !== null && (
                    <Button
                        kind='plain'
                        label={t('operator.suspendNamed', { name: accusedName })}
                        onPress={() => onSuspend({ kind: 'user', id: accusedId, name: accusedName })}
                    />
                )}
            </Verdicts>
        </Row>
    );
}
