import { StyleSheet, View } from 'react-native';

import { type Reward, rewardStateAt } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import DeferredQrCode from '@components/images/DeferredQrCode';
import Sheet from '@components/sheets/Sheet';
import UserText from '@components/text/UserText';

import { space } from '@util/theme';

import RewardStatus from './RewardStatus';
import RewardWorth from './RewardWorth';

import type { ReactElement } from 'react';

interface RewardSheetProps {
    reward: Reward;
    now: number;
    onClose: () => void;
}

const QR_SIZE = 210;

export default function RewardSheet({ reward, now, onClose }: RewardSheetProps): ReactElement {
    const { t } = useTranslation();
    const state = rewardStateAt(reward, now);

    return (
        <Sheet title={state === 'issued' ? t('wallet.show') : t(`common.rewardStates.${state}`)} onClose={onClose}>
            <View style={styles.reward}>
                <RewardWorth reward={reward} isSpent={state !== 'issued'} />
                {state === 'issued' && <DeferredQrCode value={reward.code} size={QR_SIZE} />}
                <UserText variant='title' tone={state === 'issued' ? 'text' : 'muted'} selectable style={styles.code}>
                    {reward.code}
                </UserText>
                <RewardStatus reward={reward} now={now} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    reward: { alignItems: 'center', gap: space.l },
    code: { letterSpacing: 3 }
});
