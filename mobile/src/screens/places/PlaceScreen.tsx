import { useRead } from '@hooks/useRead';

import Pending from '@components/Pending';
import Screen from '@components/Screen';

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
    const { data: place, error, refetch } = useRead('getPlace', { params: { id: placeId } });

    return (
        <Screen title={title ?? place?.name ?? '…'} subtitle={title && place?.name}>
            {place ? children(place) : <Pending error={error} onRetry={refetch} />}
        </Screen>
    );
}
