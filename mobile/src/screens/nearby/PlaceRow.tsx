import { memo, type ReactElement } from 'react';

import Logo from '@components/images/Logo';
import Row from '@components/lists/Row';
import UserText from '@components/text/UserText';

import { push } from '@util/navigation/navigate';

import PlaceFacts from './PlaceFacts';

import type { Coordinates, Place } from '@quietword/contract';

export interface PlaceRowProps {
    place: Place;
    from: Coordinates | null;
    /** In place of opening it. */
    onChoose?: (id: string) => void;
}

export default memo(function PlaceRow({ place, from, onChoose }: PlaceRowProps): ReactElement {
    return (
        <Row
            title={place.name}
            leading={<Logo name={place.name} url={place.logoUrl} />}
            onPress={() => (onChoose ? onChoose(place.id) : push('PlaceDetail', { placeId: place.id }))}
        >
            <UserText variant='caption' tone='muted' inRow numberOfLines={1}>
                {place.address}
            </UserText>
            <PlaceFacts place={place} from={from} />
        </Row>
    );
});
