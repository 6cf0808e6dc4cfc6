import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';

import { goTo } from '@util/navigation/navigate';

import EmptyState from './EmptyState';

import type { ReactElement } from 'react';

/** A new manager's next step. */
export default function NoPlaces(): ReactElement {
    const { t } = useTranslation();

    return (
        <EmptyState icon='storefront-outline' title={t('myPlaces.emptyTitle')} text={t('myPlaces.emptyText')}>
            <Button label={t('myPlaces.add')} onPress={() => goTo('NewPlace')} />
        </EmptyState>
    );
}
