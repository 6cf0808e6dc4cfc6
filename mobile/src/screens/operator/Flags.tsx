import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Button from '@components/controls/Button';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import EmptyState from '@components/status/EmptyState';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { call } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';
import { writeCoordinates } from '@util/typed/coordinates';

import Position from './Position';
import SuspendSheet, { type Suspect } from './SuspendSheet';
import { useVerdict } from './useVerdict';
import Verdicts from './Verdicts';

import type { Flag } from '@quietword/contract';

export default function Flags(): ReactElement {
    const { t } = useTranslation();
    const [suspect, setSuspect] = useState<Suspect | null>(null);
    const flags = useApiPages('listFlags', { query: {} });
    useRefreshWhileShown('listFlags');

    return (
        <Screen isRoot title={t('common.tabs.flags')}>
            <PagedList
                source={flags}
                renderItem={(flag) => <FlagRow key={flag.id} flag={flag} onSuspend={setSuspect} />}
                empty={<EmptyState icon='flag-outline' title={t('operator.noFlags')} />}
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
    const { id, feedbackId, placeId, placeName, accusedId, accusedName, reporterName } = flag;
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
                </>
            ) : (
                <UserText inRow>{flag.reason}</UserText>
            )}
            <Line>
                <Tag icon='time-outline' label={formats.moment(flag.createdAt)} />
                {reporterName !== null && (
                    <Tag icon='person-outline' label={t('operator.reportedBy', { name: reporterName })} />
                )}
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
                <Button
                    kind='plain'
                    label={t('operator.suspendPlace')}
                    onPress={() => onSuspend({ kind: 'place', id: placeId, name: placeName })}
                />
                <Button
                    kind='plain'
                    label={t('operator.suspendNamed', { name: accusedName })}
                    onPress={() => onSuspend({ kind: 'user', id: accusedId, name: accusedName })}
                />
            </Verdicts>
        </Row>
    );
}
