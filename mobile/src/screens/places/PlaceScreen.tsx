import { ApiError, failedWith } from '@quietword/client/api/ApiError';

import { useApi } from '@hooks/useApi';

import Screen from '@components/layout/Screen';
import Pending from '@components/status/Pending';

import { useSession } from '@util/account/session';

import type { PlaceDetail } from '@quietword/contract';
import type { ReactElement } from 'react';

interface PlaceScreenProps {
    placeId: string;
    /** The place's name unless given. */
    title?: string;
    children: (place: PlaceDetail) => ReactElement;
}

/** A screen about one of the manager's own places. Anyone may read an active place, so its owner is checked here. */
export default function PlaceScreen({ placeId, title, children }: PlaceScreenProps): ReactElement {
    const { data, error, refetch } = useApi('getPlace', { params: { id: placeId } });
    const isForeign = useSession(({ user }) => data !== undefined && data.ownerId !== user?.id);
    const place = isForeign || failedWith(error, 'not_found') ? undefined : data;

    return (
        <Screen title={title ?? place?.name ?? '…'} subtitle={title && place?.name}>
            {place ? (
                children(place)
            ) : (
                <Pending error={isForeign ? new ApiError('forbidden') : error} onRetry={refetch} />
            )}
        </Screen>
    );
}
