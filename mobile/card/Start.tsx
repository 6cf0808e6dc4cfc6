import { type ReactElement, useLayoutEffect } from 'react';

import { useAccount } from '@providers/AccountProvider';

import CardStart from '@screens/rating/CardStart';
import { useReturnToThread } from '@screens/rating/useReturnToThread';

import { usePage } from '@util/card/page';
import { useStack } from '@util/navigation/navigate.card';

import Front from './Front';
import { GuestLinks } from './later';

interface StartProps {
    hasLaterParts: boolean;
}

/** The card's front, for the guest who holds this phone. A second scan goes on to their thread. */
export default function Start({ hasLaterParts }: StartProps): ReactElement {
    const { card, query, place: lastKnown } = usePage();
    const { user } = useAccount();
    const earlier = useReturnToThread(lastKnown?.id ?? query.placeId ?? '', card.spot?.code);

    // Someone who came back here from their thread stays.
    useLayoutEffect(() => {
        if (!useStack.getState().hasMoved) earlier?.open();
    }, [earlier]);

    return (
        <Front card={card} below={hasLaterParts && <GuestLinks key={user.id} />}>
            {(place) => <CardStart place={place} spot={card.spot} />}
        </Front>
    );
}
