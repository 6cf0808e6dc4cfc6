import { useApi } from '@hooks/useApi';

import Screen from '@components/layout/Screen';
import CardClosed from '@components/status/CardClosed';
import Pending from '@components/status/Pending';

import type { Card, CardQuery, PlaceDetail } from '@quietword/contract';
import type { ReactElement } from 'react';

interface OpenCardProps {
    query: CardQuery;
    /** Of the screen that stands in while the card loads, or says why it takes no feedback. */
    title: string;
    children: (place: PlaceDetail, spot: Card['spot']) => ReactElement;
}

export default function OpenCard({ query, title, children }: OpenCardProps): ReactElement {
    const { data: card, error, refetch } = useApi('getCard', { query }, { staleTime: 0 });
    if (card?.state === 'open' && card.place) return children(card.place, card.spot);

    return (
        <Screen title={card?.place?.name ?? title}>
            {card && card.state !== 'open' ? (
                <CardClosed state={card.state} />
            ) : (
                <Pending error={error} onRetry={refetch} />
            )}
        </Screen>
    );
}
