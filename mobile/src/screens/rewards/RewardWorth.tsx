import { StyleSheet, View } from 'react-native';

import { useFormats } from '@hooks/useFormats';

import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import OfferWords from './OfferWords';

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
        <View style={styles.worth}>
            <Text variant='display' tone={isSpent ? 'muted' : 'text'} centered>
                {formats.worth(reward)}
            </Text>
            <OfferWords terms={reward} />
            <UserText tone='muted' centered>
                {[reward.placeName, reward.placeAddress].filter(Boolean).join('\n')}
            </UserText>
        </View>
    );
}

const styles = StyleSheet.create({
    worth: { alignItems: 'center' }
});
