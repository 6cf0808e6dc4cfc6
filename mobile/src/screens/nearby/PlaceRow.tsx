import Logo from '@components/Logo';
import Row from '@components/Row';
import UserText from '@components/UserText';

import { goTo } from '@util/navigation/navigate';

import PlaceFacts from './PlaceFacts';

import type { Coordinates, Place } from '@quietword/contract';
import type { ReactElement } from 'react';

export interface PlaceRowProps {
    place: Place;
    from: Coordinates | null;
}

export default function PlaceRow({ place, from }: PlaceRowProps): ReactElement {
    return (
        <Row
            title={place.name}
            leading={<Logo name={place.name} url={place.logoUrl} />}
            onPress={() => goTo('PlaceDetail', { placeId: place.id })}
        >
            <UserText variant='caption' tone='muted' inRow numberOfLines={1}>
                {place.address}
            </UserText>
            <PlaceFacts place={place} from={from} />
        </Row>
    );
}
