import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { StyleSheet, View } from 'react-native';

import { rewardStateAt, type ThreadReward } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';

import Button from '@components/controls/Button';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { goTo, leaveStack } from '@util/navigation/navigate';
import { palette, radii, space } from '@util/theme';

import OfferWords from '../rewards/OfferWords';
import RewardStatus from '../rewards/RewardStatus';

interface EarnedRewardProps {
    reward: ThreadReward;
}

/** A guest's own reward. Its code comes with the rating's reply, and otherwise from the wallet. */
export default function EarnedReward({ reward }: EarnedRewardProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const now = useNow();
    const { user, conversations } = useAccount();
    const received = useStore(
        conversations.receipts,
        (receipts) => Object.values(receipts).find((receipt) => receipt.reward?.id === reward.id)?.reward
    );
    const wallet = useApiPages('listRewards', { query: {} });
    const held = wallet.items.find(({ id }) => id === reward.id) ?? received;
    const isUsable = rewardStateAt(reward, now) === 'issued';

    // It may have been given since the wallet was read.
    const refresh = useEffectEvent(wallet.refresh);
    const isMissing = isUsable && !held && !wallet.isLoading;
    useEffect(() => void (isMissing && refresh()), [isMissing]);

    return (
        <View style={[styles.voucher, !isUsable && styles.spent]}>
            <Tag icon='gift' tone={isUsable ? 'resolved' : 'muted'} label={t('thanks.reward')} />
            <Text variant='heading' centered>
                {formats.worth(reward)}
            </Text>
            <OfferWords terms={reward} />
            {isUsable && held && (
                <UserText variant='display' selectable centered maxFontSizeMultiplier={1.3} style={styles.code}>
                    {held.code}
                </UserText>
            )}
            {isUsable && !held && Boolean(wallet.error) && (
                <Button kind='plain' label={t('common.retry')} onPress={wallet.refresh} />
            )}
            <RewardStatus reward={isUsable ? { ...held, ...reward } : reward} now={now} />
            {isUsable && !user.isGuest && (
                <Button kind='plain' icon='wallet-outline' label={t('common.tabs.wallet')} onPress={openWallet} />
            )}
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
        borderColor: palette.resolved,
        backgroundColor: palette.resolvedWash
    },
    spent: { borderColor: palette.line, backgroundColor: palette.wash },
    code: { letterSpacing: 3, maxWidth: '100%' }
});
