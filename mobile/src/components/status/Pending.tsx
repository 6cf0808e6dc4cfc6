import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';

import { errorText } from '@util/language/errorTexts';

import EmptyState from './EmptyState';
import Spinner from './Spinner';

import type { ReactElement } from 'react';

interface PendingProps {
    error: unknown;
    onRetry: () => unknown;
}

/** Stands in for content that hasn't come: a spinner, or the failure and a way to try again. */
export default function Pending({ error, onRetry }: PendingProps): ReactElement {
    const { t } = useTranslation();
    if (!error) return <Spinner fills />;

    return (
        <EmptyState
            icon={failedWith(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={errorText(error)}
        >
            <Button kind='outlined' label={t('common.retry')} onPress={() => void onRetry()} />
        </EmptyState>
    );
}
