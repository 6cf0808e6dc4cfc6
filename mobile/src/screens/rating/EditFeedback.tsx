import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useApi } from '@hooks/useApi';

import Screen from '@components/layout/Screen';
import Pending from '@components/status/Pending';

import EditForm from './EditForm';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

export default function EditFeedback({ route }: ScreenProps<'EditFeedback'>): ReactElement {
    const { feedbackId: id } = route.params;
    const { t } = useTranslation();
    const cached = useStore(useAccount().conversations.cache, ({ feedback }) => feedback.get(id));
    const fetched = useApi('getFeedback', { params: { id } }, { enabled: !cached });
    const feedback = cached ?? fetched.data;

    return (
        <Screen title={t('editFeedback.title')}>
            {feedback ? <EditForm feedback={feedback} /> : <Pending error={fetched.error} onRetry={fetched.refetch} />}
        </Screen>
    );
}
