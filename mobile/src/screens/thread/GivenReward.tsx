import { StyleSheet, View } from 'react-native';

import { rewardStateAt, type ThreadReward } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';

import Icon from '@components/images/Icon';
import Line from '@components/layout/Line';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { palette, radii, space } from '@util/theme';

import EarnedReward from '../rating/EarnedReward';

import type { ReactElement } from 'react';

interface GivenRewardProps {
    reward: ThreadReward;
}

/** A guest with no account has no wallet, so their own reward shows its code here. */
export default function GivenReward({ reward }: GivenRewardProps): ReactElement {
    const isOwn = useAccount().user.role === 'consumer';
    return <View style={styles.entry}>{isOwn ? <EarnedReward reward={reward} /> : <Record reward={reward} />}</View>;
}

function Record({ reward }: GivenRewardProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const state = rewardStateAt(reward, useNow());
    const tone = state === 'issued' ? 'resolved' : 'muted';

    return (
        <Line style={[styles.record, state !== 'issued' && styles.spent]}>
            <Icon name='gift-outline' size={24} tone={tone} />
            <View style={styles.words}>
                <UserText variant='name' inRow>
                    {reward.title}
                </UserText>
                <Text variant='label' tone={tone}>
                    {[formats.worth(reward), t(`common.rewardStates.${state}`)].join(' · ')}
                </Text>
            </View>
        </Line>
    );
}

const styles = StyleSheet.create({
    entry: { marginHorizontal: space.m, marginTop: space.xs, marginBottom: space.s },
    record: {
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        borderRadius: radii.card,
        backgroundColor: palette.resolvedWash
    },
    spent: { backgroundColor: palette.wash },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 }
});
