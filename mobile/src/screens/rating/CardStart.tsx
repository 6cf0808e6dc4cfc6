import { useAccount } from '@providers/AccountProvider';

import { push } from '@util/navigation/navigate';

import CardFront from './CardFront';
import EarlierRating from './EarlierRating';
import { useEarlierRating } from './useEarlierRating';
import { useRatingDraft } from './useRatingDraft';
import { useReturnToThread } from './useReturnToThread';
import { useStartRating } from './useStartRating';

import type { Card, PlaceDetail } from '@quietword/contract';
import type { ReactElement } from 'react';

interface CardStartProps {
    place: PlaceDetail;
    spot: Card['spot'];
}

/** A card's first screen, for the guest who holds this device. */
export default function CardStart({ place, spot }: CardStartProps): ReactElement {
    const { user } = useAccount();
    const { draft } = useRatingDraft(place.id);
    const start = useStartRating(place, spot?.code);
    const rating = useEarlierRating(place.id, spot?.code);
    const thread = useReturnToThread(place.id, spot?.code);

    return (
        <CardFront
            place={place}
            spot={spot}
            score={draft.score}
            isGuest={user.isGuest}
            onScore={start}
            onCall={thread?.open ?? (() => spot && push('Call', { spotCode: spot.code }))}
        >
            {rating && <EarlierRating earlier={rating} />}
        </CardFront>
    );
}
