import { View } from 'react-native';

import { useFormats } from '@hooks/useFormats';

import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import type { Reward } from '@quietword/contract';
import type { ReactElement } from 'react';

interface RewardWorthProps {
    reward: Reward;
    isSpent: boolean;
}

/** What is handed over, as guest and staff both see it at the counter. */
export default function RewardWorth({ reward, isSpent }: RewardWorthProps): ReactElement {
    const formats = useFormats();

    return (
        <View>
            <Text variant='display' tone={isSpent ? 'muted' : 'accent'} centered>
                {formats.worth(reward)}
            </Text>
            <UserText variant='button' centered>
                {reward.title}
            </UserText>
            {reward.description !== '' && <UserText centered>{reward.description}</UserText>}
            <UserText tone='muted' centered>
                {reward.placeName}
            </UserText>
        </View>
    );
}
