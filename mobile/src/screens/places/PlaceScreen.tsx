import { useApi } from '@hooks/useApi';

import Screen from '@components/layout/Screen';
import Pending from '@components/status/Pending';

import type { PlaceDetail } from '@quietword/contract';
import type { ReactElement } from 'react';

interface PlaceScreenProps {
    placeId: string;
    /** The place's name unless given. */
    title?: string;
    children: (place: PlaceDetail) => ReactElement;
}

/** A screen about one of the manager's places. */
export default function PlaceScreen({ placeId, title, children }: PlaceScreenProps): ReactElement {
    const { data: place, error, refetch } = useApi('getPlace', { params: { id: placeId } });

    return (
        <Screen title={title ?? place?.name ?? '…'} subtitle={title && place?.name}>
            {place ? children(place) : <Pending error={error} onRetry={refetch} />}
        </Screen>
    );
}
