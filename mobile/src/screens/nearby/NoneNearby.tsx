import { limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import EmptyState from '@components/status/EmptyState';

import type { ReactElement } from 'react';

interface NoneNearbyProps {
    isFiltered: boolean;
    /** The city or postal code in the middle of the search, if that is where it was. */
    areaName?: string;
}

/** Says what was searched, and where. */
export default function NoneNearby({ isFiltered, areaName: name }: NoneNearbyProps): ReactElement {
    const { t } = useTranslation();
    const distance = useFormats().distance(limits.searchRadiusMetres);

    return isFiltered ? (
        <EmptyState icon='search-outline' title={t('nearby.noMatch')} text={t('nearby.noMatchText', { distance })} />
    ) : (
        <EmptyState
            icon='map-outline'
            title={name ? t('nearby.emptyAround', { distance, name }) : t('nearby.emptyTitle', { distance })}
            text={t('nearby.emptyText')}
        />
    );
}
