import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { goTo, leaveStack } from '@util/navigation/navigate';
import { palette, radii, space } from '@util/theme';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface EarnedRewardProps {
    feedback: Feedback;
}

/** The code comes with the rating's reply. When that was lost, or the app has restarted, the wallet has it. */
export default function EarnedReward({ feedback }: EarnedRewardProps): ReactElement | null {
    const { t } = useTranslation();
    const formats = useFormats();
    const receipt = useStore(useAccount().conversations.receipts, (receipts) => receipts[feedback.clientId]);
    const reward = receipt ?? feedback.rewards[0];
    const wallet = useApiPages('listRewards', { query: {} }, { enabled: reward !== undefined });
    if (!reward) return null;

    const code = receipt?.code ?? wallet.items.find(({ id }) => id === reward.id)?.code;

    return (
        <View style={styles.voucher}>
            <Tag icon='gift' tone='deepAccent' label={t('thanks.reward')} />
            <UserText variant='heading' centered>
                {reward.title}
            </UserText>
            <Text centered>{formats.worth(reward)}</Text>
            {code !== undefined && (
                <UserText
                    variant='display'
                    tone='deepAccent'
                    selectable
                    centered
                    maxFontSizeMultiplier={1.3}
                    style={styles.code}
                >
                    {code}
                </UserText>
            )}
            <Text variant='caption' centered>
                {t('thanks.validUntil', { date: formats.date(reward.expiresAt) })}
            </Text>
            <Button kind='plain' icon='wallet-outline' label={t('common.tabs.wallet')} onPress={openWallet} />
        </View>
    );
}

function openWallet(): void {
    leaveStack();
    goTo('Wallet');
}

const styles = StyleSheet.create({
    voucher: {
        alignItems: 'center',
        gap: space.xs,
        padding: space.m,
        borderRadius: radii.card,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: palette.accent,
        backgroundColor: palette.accentWash
    },
    code: { letterSpacing: 3, maxWidth: '100%' }
});
