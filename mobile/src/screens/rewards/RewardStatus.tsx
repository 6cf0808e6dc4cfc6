import { type Reward, rewardStateAt } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Line from '@components/Line';
import Tag from '@components/Tag';
import Text from '@components/Text';

import type { ReactElement } from 'react';

interface RewardStatusProps {
    reward: Reward;
    now: number;
}

const STATES = {
    issued: { icon: 'checkmark-circle', tone: 'resolved', dated: 'wallet.validUntil' },
    redeemed: { icon: 'checkmark-done', tone: 'muted', dated: 'wallet.redeemedOn' },
    expired: { icon: 'time-outline', tone: 'muted', dated: 'wallet.expiredOn' }
} as const;

export default function RewardStatus({ reward, now }: RewardStatusProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const state = rewardStateAt(reward, now);
    const { icon, tone, dated } = STATES[state];
    // With the time of day, since a reward runs out at the hour it was given.
    const date = formats.time(reward.redeemedAt ?? reward.expiresAt, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit'
    });

    return (
        <Line>
            <Tag icon={icon} tone={tone} label={t(`common.rewardStates.${state}`)} />
            <Text variant='caption' tone='muted'>
                {reward.expiredReason ? t('wallet.placeClosed') : t(dated, { date })}
            </Text>
        </Line>
    );
}
