import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import { deferred } from '@components/layout/deferred';
import Screen from '@components/layout/Screen';

import { leaveStack } from '@util/navigation/navigate';

import AfterSending from './AfterSending';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface SentProblemProps {
    feedback: Feedback;
}

const ThreadBody = deferred(() => import('../thread/ThreadBody'));

/** Thanks for a problem is its thread, since what the guest wants now is an answer. */
export default function SentProblem({ feedback }: SentProblemProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { id: feedbackId, placeName, spot } = feedback;

    return (
        <Screen
            title={placeName}
            subtitle={spot ? formats.spot(spot) : undefined}
            onBack={leaveStack}
            actions={<Button kind='plain' label={t('thanks.done')} onPress={leaveStack} />}
        >
            <ThreadBody feedbackId={feedbackId} intro={<AfterSending feedback={feedback} isFresh />} />
        </Screen>
    );
}
