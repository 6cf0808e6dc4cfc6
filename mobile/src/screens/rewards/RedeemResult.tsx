import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useSpoken } from '@hooks/useSpoken';

import Icon from '@components/Icon';
import Text from '@components/Text';

import { failedWith } from '@util/api/ApiError';
import { errorText } from '@util/language/errorTexts';
import { palette, radii, sizes, space } from '@util/theme';

import RewardWorth from './RewardWorth';

import type { Reward } from '@quietword/contract';
import type { ReactElement } from 'react';

interface RedeemResultProps {
    reward?: Reward;
    error: unknown;
}

export default function RedeemResult({ reward, error }: RedeemResultProps): ReactElement | null {
    const { t } = useTranslation();
    const refusal = failedWith(error, 'not_found') ? t('redeem.unknown') : error ? errorText(error) : null;
    const verdict = reward ? t('redeem.done') : refusal;
    const tone = reward ? 'resolved' : 'deepAccent';
    useSpoken(verdict);
    if (verdict === null) return null;

    return (
        <View
            role='alert'
            style={[styles.result, { backgroundColor: reward ? palette.resolvedWash : palette.accentWash }]}
        >
            <Icon name={reward ? 'checkmark-circle' : 'close-circle'} size={sizes.target} tone={tone} />
            <Text variant='heading' tone={tone} centered>
                {verdict}
            </Text>
            {reward && <RewardWorth reward={reward} />}
        </View>
    );
}

const styles = StyleSheet.create({
    result: { alignItems: 'center', gap: space.s, padding: space.l, borderRadius: radii.card }
});
