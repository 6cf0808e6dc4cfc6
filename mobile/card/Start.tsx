import { type ReactElement, useEffectEvent, useLayoutEffect } from 'react';

import { useAccount } from '@providers/AccountProvider';

import CardStart from '@screens/rating/CardStart';
import { useReturnToThread } from '@screens/rating/useReturnToThread';
import { useStartRating } from '@screens/rating/useStartRating';

import { usePage } from '@util/card/page';
import { useStack } from '@util/navigation/navigate.card';

import Front from './Front';
import { GuestLinks } from './later';

import type { PlaceDetail } from '@quietword/contract';

interface StartProps {
    hasLaterParts: boolean;
}

/** The card's front, for the guest who holds this phone. A second scan goes on to their thread. */
export default function Start({ hasLaterParts }: StartProps): ReactElement {
    const { card, query, place: lastKnown, earlyScore } = usePage();
    const { user } = useAccount();
    const earlier = useReturnToThread(lastKnown?.id ?? query.placeId ?? '', card.spot?.code);

    // Someone who came back here from their thread stays.
    useLayoutEffect(() => {
        if (!useStack.getState().hasMoved) earlier?.open();
    }, [earlier]);

    if (earlyScore && card.place && !earlier && !useStack.getState().hasMoved) {
        return <EarlyStar place={card.place} spotCode={card.spot?.code} score={earlyScore} />;
    }

    return (
        <Front card={card} below={hasLaterParts && <GuestLinks key={user.id} />}>
            {(place) => <CardStart place={place} spot={card.spot} />}
        </Front>
    );
}

interface EarlyStarProps {
    place: PlaceDetail;
    spotCode: string | undefined;
    score: number;
}

/** Goes on to the next step without drawing the front a second time. */
function EarlyStar({ place, spotCode, score }: EarlyStarProps): null {
    const start = useEffectEvent(useStartRating(place, spotCode));
    useLayoutEffect(() => start(score), [score]);
    return null;
}
