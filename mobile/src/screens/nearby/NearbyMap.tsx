import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Coordinates, distanceMetres, type Place } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import PlaceMap from '@components/map/PlaceMap';

import { mapRadius, type PlaceFilter } from '@util/places/nearby';
import { palette, raised, space } from '@util/theme';

import { useAnchor, useNearbyPlaces } from './useNearbyPlaces';

interface NearbyMapProps {
    /** The middle of the list's search. */
    centre: Coordinates;
    user: Coordinates | null;
    listed: Place[];
    filter: PlaceFilter;
    selected: Place | undefined;
    onSelect: (place: Place | undefined) => void;
    onSearchAt: (middle: Coordinates) => void;
}

/** Shows the listed places and, once it is moved away from them, those in view. */
export default function NearbyMap(props: NearbyMapProps): ReactElement {
    const { centre, user, listed, filter, selected, onSelect, onSearchAt } = props;
    const { t } = useTranslation();
    const radius = mapRadius(listed, centre);
    const [middle, setMiddle] = useState<Coordinates | null>(null);
    const away = useAnchor(middle && distanceMetres(middle, centre) > radius / 2 ? middle : null);
    const inView = useNearbyPlaces(away, filter, { keepPrevious: true }).items;
    const pins = [...new Map([...listed, ...(away ? inView : [])].map((place) => [place.id, place])).values()];

    return (
        <>
            <PlaceMap
                centre={centre}
                radiusMetres={radius}
                user={user}
                pins={pins}
                selectedId={selected?.id}
                onSelect={(id) => onSelect(pins.find((place) => place.id === id))}
                onRest={setMiddle}
            />
            {away && (
                <View style={styles.offer}>
                    <Button
                        kind='outlined'
                        icon='search'
                        label={t('nearby.searchHere')}
                        onPress={() => onSearchAt(away)}
                        style={styles.button}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    offer: { position: 'absolute', top: space.s, start: space.s, maxWidth: '75%' },
    button: { ...raised, backgroundColor: palette.white }
});
