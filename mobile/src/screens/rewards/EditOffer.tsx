import { ApiError } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useApi, useApiPages } from '@hooks/useApi';
import { useEveryPage } from '@hooks/useEveryPage';

import Screen from '@components/layout/Screen';
import Pending from '@components/status/Pending';

import OfferForm from './OfferForm';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

export default function EditOffer({ route }: ScreenProps<'EditOffer'>): ReactElement {
    const { placeId, offerId } = route.params;
    const { t } = useTranslation();
    const offers = useEveryPage(useApiPages('listOffers', { params: { id: placeId }, query: {} }));
    const place = useApi('getPlace', { params: { id: placeId } }).data;
    const offer = offers.items.find(({ id }) => id === offerId);
    const isNew = offerId === 'new';
    const missing = offers.isLoading || offers.isLoadingMore ? null : new ApiError('not_found');

    return (
        <Screen title={t(isNew ? 'offers.new' : 'offers.edit')} subtitle={place?.name}>
            {isNew || offer ? (
                <OfferForm placeId={placeId} offer={offer} others={offers.items.filter((other) => other !== offer)} />
            ) : (
                <Pending error={offers.error ?? missing} onRetry={offers.refresh} />
            )}
        </Screen>
    );
}
