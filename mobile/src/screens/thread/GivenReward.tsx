import { StyleSheet, View } from 'react-native';

import { rewardStateAt, type ThreadReward } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';

import Button from '@components/controls/Button';
import Icon from '@components/images/Icon';
import Line from '@components/layout/Line';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { goTo } from '@util/navigation/navigate';
import { palette, radii, space } from '@util/theme';

import type { ReactElement } from 'react';

interface GivenRewardProps {
    reward: ThreadReward;
}

export default function GivenReward({ reward }: GivenRewardProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { user } = useAccount();
    const state = rewardStateAt(reward, useNow());
    const tone = state === 'issued' ? 'resolved' : 'muted';

    return (
        <Line style={[styles.reward, state !== 'issued' && styles.spent]}>
            <Icon name='gift-outline' size={24} tone={tone} />
            <View style={styles.words}>
                <UserText variant='name' inRow>
                    {reward.title}
                </UserText>
                <Text variant='label' tone={tone}>
                    {[formats.worth(reward), t(`common.rewardStates.${state}`)].join(' · ')}
                </Text>
            </View>
            {user.role === 'consumer' && (
                <Button kind='plain' label={t('common.tabs.wallet')} onPress={() => goTo('Wallet')} />
            )}
        </Line>
    );
}

const styles = StyleSheet.create({
    reward: {
        marginHorizontal: space.m,
        marginTop: space.xs,
        marginBottom: space.s,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        borderRadius: radii.card,
        backgroundColor: palette.resolvedWash
    },
    spent: { backgroundColor: palette.wash },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 }
});
