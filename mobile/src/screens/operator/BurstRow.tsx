import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';
import Row from '@components/lists/Row';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';

import { call } from '@util/account/session';

import { useVerdict } from './useVerdict';
import Verdicts from './Verdicts';

import type { Suspect } from './SuspendSheet';
import type { Flag } from '@quietword/contract';
import type { ReactElement } from 'react';

interface BurstRowProps {
    flag: Flag;
    group: NonNullable<Flag['group']>;
    onSuspend: (suspect: Suspect) => void;
}

/** Many ratings from new accounts or guests. A real crowd looks the same, so a person decides. */
export default function BurstRow({
    flag: { id, placeName, createdAt },
    group,
    onSuspend
}: BurstRowProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const name = t('operator.group', { n: group.size });
    const dismiss = useVerdict(() => call('dismissFlag', { params: { id } }), t('operator.dismissed'));
    const restore = useVerdict(
        () => call('reviewGroup', { params: { id }, body: { suspended: false } }),
        t('operator.restored', { name })
    );

    return (
        <Row title={placeName} leading={<Logo name={placeName} />}>
            <Tag icon='flag' tone='waiting' label={t('operator.flagKinds.burst')} />
            <Text>{name}</Text>
            <Line>
                <Tag icon='time-outline' label={formats.moment(createdAt)} />
                {group.averageScore !== null && (
                    <Tag icon='star-outline' label={t('operator.groupAverage', { n: group.averageScore })} />
                )}
            </Line>
            <Verdicts>
                {group.suspended ? (
                    <Button
                        kind='outlined'
                        label={t('operator.restore')}
                        onPress={restore.run}
                        isBusy={restore.isBusy}
                    />
                ) : (
                    <>
                        <Button
                            kind='outlined'
                            label={t('operator.dismiss')}
                            onPress={dismiss.run}
                            isBusy={dismiss.isBusy}
                        />
                        <Button
                            kind='plain'
                            label={t('operator.suspendGroup')}
                            onPress={() => onSuspend({ kind: 'group', id, name })}
                        />
                    </>
                )}
            </Verdicts>
        </Row>
    );
}
