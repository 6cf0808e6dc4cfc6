import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

import type { IconName } from '@components/images/Icon';
import type { Card } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

type ClosedState = Exclude<Card['state'], 'open'>;

interface CardClosedProps {
    state: ClosedState;
    children?: ReactNode;
}

const ICONS: Record<ClosedState, IconName> = {
    upcoming: 'time-outline',
    pending: 'time-outline',
    ended: 'lock-closed-outline',
    closed: 'lock-closed-outline',
    suspended: 'lock-closed-outline',
    revoked: 'alert-circle-outline',
    unknown: 'alert-circle-outline'
};

/** Why a card takes no feedback, and what to do instead. */
export default function CardClosed({ state, children }: CardClosedProps): ReactElement {
    const { t } = useTranslation();

    return (
        <EmptyState icon={ICONS[state]} title={t(`card.states.${state}.title`)} text={t(`card.states.${state}.text`)}>
            {children}
        </EmptyState>
    );
}
