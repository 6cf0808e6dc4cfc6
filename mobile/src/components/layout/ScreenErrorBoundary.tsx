import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import EmptyState from '@components/status/EmptyState';

import Screen from './Screen';

import type { ReactElement, ReactNode } from 'react';

interface ScreenErrorBoundaryProps {
    children: ReactNode;
}

/** A screen that fails to draw says so, and leaves the other screens and the outbox running. */
export default function ScreenErrorBoundary({ children }: ScreenErrorBoundaryProps): ReactElement {
    return <ErrorBoundary FallbackComponent={Failure}>{children}</ErrorBoundary>;
}

function Failure({ resetErrorBoundary }: FallbackProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen title={t('common.appName')}>
            <EmptyState icon='alert-circle-outline' title={t('common.broken')}>
                <Button kind='outlined' label={t('common.retry')} onPress={resetErrorBoundary} />
            </EmptyState>
        </Screen>
    );
}
