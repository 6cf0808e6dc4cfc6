import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import IconButton from '@components/controls/IconButton';
import Logo from '@components/images/Logo';
import Row from '@components/lists/Row';
import Tag from '@components/status/Tag';

import { space } from '@util/theme';

import type { Member, Reach } from '@quietword/contract';
import type { ReactElement } from 'react';

interface MemberRowProps {
    member: Member;
    reach?: Reach;
    /** The owner has none. */
    onRemove?: () => void;
}

export default function MemberRow({ member: { displayName, onDuty }, reach, onRemove }: MemberRowProps): ReactElement {
    const { t } = useTranslation();
    const gapTone = onDuty ? 'waiting' : 'muted';

    return (
        <Row
            title={displayName}
            leading={<Logo name={displayName} />}
            trailing={
                onRemove && (
                    <View style={styles.action}>
                        <IconButton
                            icon='person-remove-outline'
                            tone='muted'
                            label={t('team.remove')}
                            onPress={onRemove}
                        />
                    </View>
                )
            }
        >
            <View style={styles.tags}>
                {!onRemove && <Tag icon='key-outline' label={t('team.owner')} />}
                {onDuty ? (
                    <Tag icon='checkmark-circle' tone='resolved' label={t('duty.on')} />
                ) : (
                    <Tag icon='moon-outline' label={t('duty.off')} />
                )}
                {reach === 'mail' && <Tag icon='mail-outline' tone={gapTone} label={t('team.mailOnly')} />}
                {reach === 'none' && (
                    <Tag icon='notifications-off-outline' tone={gapTone} label={t('team.unreachable')} />
                )}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    action: { marginVertical: -space.s },
    tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s }
});
