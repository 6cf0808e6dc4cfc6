import { type ReactElement, useEffect, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import IconButton from '@components/controls/IconButton';
import { deferred } from '@components/layout/deferred';
import Screen from '@components/layout/Screen';
import AfterSending from '@screens/rating/AfterSending';

import ThreadBody from './ThreadBody';
import { useThreadNames } from './useThreadNames';

import type { Feedback } from '@quietword/contract';
import type { ScreenProps } from '@util/navigation/screenMap';

const GrantSheet = deferred(() => import('./GrantSheet'));

export default function Thread({ route }: ScreenProps<'Thread'>): ReactElement {
    const { feedbackId, spotCode } = route.params;
    const { conversations, user } = useAccount();
    const feedback = useStore(conversations.cache, (cache) => cache.feedback.get(feedbackId));

    return (
        <Screen
            {...useThreadNames(feedback)}
            actions={feedback && user.role === 'business' && <Grant feedback={feedback} />}
        >
            <ThreadBody
                feedbackId={feedbackId}
                spotCode={spotCode}
                intro={feedback && <AfterSending feedback={feedback} />}
            />
        </Screen>
    );
}

function Grant({ feedback }: { feedback: Feedback }): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    useEffect(() => void GrantSheet.preload().catch(console.warn), []);

    return (
        <>
            <IconButton icon='gift-outline' tone='text' label={t('thread.grant')} onPress={() => setOpen(true)} />
            {isOpen && <GrantSheet feedback={feedback} onClose={() => setOpen(false)} />}
        </>
    );
}
