import { type Reward, rewardStateAt, type ThreadReward } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';

import { dateAndTime } from '@util/typed/wallClock';

import type { ReactElement } from 'react';

interface RewardStatusProps {
    reward: ThreadReward & Partial<Reward>;
    now: number;
    /** At the till, the time is what matters. */
    isOnlyTime?: boolean;
}

const STATES = {
    issued: { icon: 'checkmark-circle', tone: 'resolved', dated: 'wallet.validUntil' },
    redeemed: { icon: 'checkmark-done', tone: 'muted', dated: 'wallet.redeemedOn' },
    expired: { icon: 'time-outline', tone: 'muted', dated: 'wallet.expiredOn' }
} as const;

export default function RewardStatus({ reward, now, isOnlyTime }: RewardStatusProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const state = rewardStateAt(reward, now);
    const { icon, tone, dated } = STATES[state];
    // With the time of day, since a reward runs out at the hour it was given.
    const date = formats.time(reward.redeemedAt ?? reward.expiresAt, dateAndTime);
    const when = reward.expiredReason ? t('wallet.placeClosed') : t(dated, { date });
    if (state === 'issued' && reward.paused)
        return <Tag icon='pause-circle' tone='waiting' label={t('wallet.paused')} />;
    // A thread's copy doesn't tell when it ended.
    if (state !== 'issued' && reward.code === undefined) {
        return <Tag icon={icon} tone={tone} label={t(`common.rewardStates.${state}`)} />;
    }
    if (isOnlyTime)
        return (
            <Text variant='name' centered>
                {[when, reward.redeemedByName].filter(Boolean).join(' · ')}
            </Text>
        );
    // The date's own words name the state.
    if (state !== 'issued' && !reward.expiredReason) return <Tag icon={icon} tone={tone} label={when} />;

    return (
        <Line>
            <Tag icon={icon} tone={tone} label={t(`common.rewardStates.${state}`)} />
            <Text variant='caption' tone='muted'>
                {when}
            </Text>
        </Line>
    );
}
