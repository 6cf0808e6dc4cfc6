import { type ReactElement, useState } from 'react';

import { LAST_PROMISE, type Promised, rewardNews } from '@quietword/client/rating/promise';
import { useTranslation } from 'react-i18next';

import { useDraft } from '@hooks/useDraft';
import { useNow } from '@hooks/useNow';

import Button from '@components/controls/Button';
import { deferred } from '@components/layout/deferred';
import Notice from '@components/status/Notice';

import type { Feedback } from '@quietword/contract';

interface WithheldRewardProps {
    feedback: Feedback;
}

const ConfirmSheet = deferred(() => import('./ConfirmEmailSheet'));

/** Why a rating has no reward, or not the one that was shown, and how to get one that waits for an address. */
export default function WithheldReward({ feedback }: WithheldRewardProps): ReactElement | null {
    const { t } = useTranslation();
    const [promised] = useDraft<Promised>(LAST_PROMISE);
    const [isConfirming, setConfirming] = useState(false);
    const news = rewardNews(feedback, promised?.clientId === feedback.clientId ? promised.terms : undefined, useNow());
    if (!news) return null;

    return (
        <Notice icon='gift-outline' text={t(`reward.${news}`)}>
            {news === 'unconfirmed' && (
                <Button kind='outlined' label={t('reward.claim')} onPress={() => setConfirming(true)} />
            )}
            {isConfirming && news === 'unconfirmed' && <ConfirmSheet onClose={() => setConfirming(false)} />}
        </Notice>
    );
}
