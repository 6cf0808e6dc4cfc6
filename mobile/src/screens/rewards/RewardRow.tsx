import { StyleSheet, View } from 'react-native';

import { useFormats } from '@hooks/useFormats';

import DeferredQrCode from '@components/images/DeferredQrCode';
import Icon from '@components/images/Icon';
import Logo from '@components/images/Logo';
import Row from '@components/lists/Row';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { sizes, space } from '@util/theme';

import RewardStatus from './RewardStatus';

import type { WalletEntry } from '@util/rewards/wallet';
import type { ReactElement } from 'react';

interface RewardRowProps {
    entry: WalletEntry;
    now: number;
    onShow: () => void;
}

export default function RewardRow({
    entry: { reward, isUsable, isScannable },
    now,
    onShow
}: RewardRowProps): ReactElement {
    const formats = useFormats();

    return (
        <Row title={reward.placeName} leading={<Logo name={reward.placeName} />} onPress={onShow}>
            <View style={styles.body}>
                <View style={styles.words}>
                    <Text variant='heading' tone={isUsable ? 'text' : 'muted'}>
                        {formats.worth(reward)}
                    </Text>
                    <UserText inRow>{reward.title}</UserText>
                    <UserText inRow variant='name' tone={isUsable ? 'text' : 'muted'} style={styles.code}>
                        {reward.code}
                    </UserText>
                </View>
                {isScannable ? (
                    <DeferredQrCode value={reward.code} size={sizes.logo * 2} />
                ) : (
                    isUsable && <Icon name='qr-code-outline' size={sizes.target} />
                )}
            </View>
            {isUsable && reward.placeAddress ? (
                <UserText inRow variant='caption' tone='muted'>
                    {reward.placeAddress}
                </UserText>
            ) : null}
            <RewardStatus reward={reward} now={now} />
        </Row>
    );
}

const styles = StyleSheet.create({
    body: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    words: { flex: 1 },
    code: { letterSpacing: 2 }
});
