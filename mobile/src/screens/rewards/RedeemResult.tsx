import { type ReactElement, useEffect, useRef } from 'react';

import { Keyboard, StyleSheet, View } from 'react-native';

import { ApiError, failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useNow } from '@hooks/useNow';

import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { focusOn } from '@util/accessibility/focusOn';
import { errorText } from '@util/language/errorTexts';
import { palette, radii, sizes, space } from '@util/theme';

import RewardStatus from './RewardStatus';
import RewardWorth from './RewardWorth';

import type { Reward } from '@quietword/contract';

interface RedeemResultProps {
    redeemed?: Reward;
    error: unknown;
}

/** A refused code shows what it was and when it ended: after a lost reply, it was this till that used it. */
export default function RedeemResult({ redeemed, error }: RedeemResultProps): ReactElement {
    const { t } = useTranslation();
    const now = useNow();
    const card = useRef<View>(null);
    const refused = error instanceof ApiError ? error.reward : undefined;
    const reward = redeemed ?? refused;
    const known = refused?.paused && failedWith(error, 'locked') ? t('redeem.paused') : errorText(error);
    const refusal = failedWith(error, 'not_found') ? t('redeem.unknown') : known;
    const tone = redeemed ? 'resolved' : 'deepAccent';

    useEffect(() => {
        Keyboard.dismiss();
        if (card.current) focusOn(card.current);
    }, []);

    return (
        <View
            ref={card}
            accessible
            role='alert'
            tabIndex={-1}
            style={[styles.result, { backgroundColor: redeemed ? palette.resolvedWash : palette.accentWash }]}
        >
            <Icon name={redeemed ? 'checkmark-circle' : 'close-circle'} size={sizes.target} tone={tone} />
            <Text variant='heading' tone={tone} centered>
                {redeemed ? t('redeem.done') : refusal}
            </Text>
            {refused && <RewardStatus reward={refused} now={now} isOnlyTime />}
            {reward && <RewardWorth reward={reward} isSpent={!redeemed} />}
        </View>
    );
}

const styles = StyleSheet.create({
    result: {
        alignItems: 'center',
        gap: space.s,
        padding: space.l,
        borderRadius: radii.card,
        outlineWidth: 0,
        outlineStyle: 'solid'
    }
});
