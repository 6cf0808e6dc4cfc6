import { limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import EmptyState from '@components/status/EmptyState';

import type { ReactElement } from 'react';

interface NoneNearbyProps {
    isFiltered: boolean;
}

export default function NoneNearby({ isFiltered }: NoneNearbyProps): ReactElement {
    const { t } = useTranslation();
    const distance = useFormats().distance(limits.searchRadiusMetres);

    return isFiltered ? (
        <EmptyState icon='search-outline' title={t('nearby.noMatch')} text={t('nearby.noMatchText')} />
    ) : (
        <EmptyState icon='map-outline' title={t('nearby.emptyTitle', { distance })} text={t('nearby.emptyText')} />
    );
}
