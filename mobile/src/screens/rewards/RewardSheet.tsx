import { StyleSheet, View } from 'react-native';

import { type Reward, rewardStateAt } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import DeferredQrCode from '@components/images/DeferredQrCode';
import Sheet from '@components/sheets/Sheet';
import UserText from '@components/text/UserText';

import { goTo } from '@util/navigation/navigate';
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
    const { placeId } = reward;

    function openPlace(id: string): void {
        onClose();
        goTo('PlaceDetail', { placeId: id });
    }

    return (
        <Sheet title={state === 'issued' ? t('wallet.show') : t(`common.rewardStates.${state}`)} onClose={onClose}>
            <View style={styles.reward}>
                <RewardWorth reward={reward} isSpent={state !== 'issued'} />
                {state === 'issued' && !reward.paused && <DeferredQrCode value={reward.code} size={QR_SIZE} />}
                <UserText variant='title' tone={state === 'issued' ? 'text' : 'muted'} selectable style={styles.code}>
                    {reward.code}
                </UserText>
                <RewardStatus reward={reward} now={now} />
                {placeId !== null && (
                    <Button
                        kind='plain'
                        icon='location-outline'
                        label={t('wallet.showPlace')}
                        onPress={() => openPlace(placeId)}
                    />
                )}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    reward: { alignItems: 'center', gap: space.l },
    code: { letterSpacing: 3 }
});
