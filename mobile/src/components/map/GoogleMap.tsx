import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import { StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';
import ClusteredMap from 'react-native-map-clustering';
import { type LatLng, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { METRES_PER_DEGREE } from '@util/map/projection';
import { palette } from '@util/theme';

import Dot from './Dot';

import type { MapProps } from './mapProps';
import type { Coordinates } from '@quietword/contract';
import type MapView from 'react-native-maps';

const latLngOf = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });
const MIDDLE = { x: 0.5, y: 0.5 };

export default function GoogleMap(props: MapProps): ReactElement {
    const { centre, radiusMetres, user, pins = [], selectedId, onSelect, movable } = props;
    const { lat, lng } = centre;
    const { t } = useTranslation();
    const map = useRef<MapView>(null);

    const region = useMemo((): Region => {
        const delta = (2 * radiusMetres) / METRES_PER_DEGREE;
        return { latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta };
    }, [lat, lng, radiusMetres]);
    useEffect(() => map.current?.animateToRegion(region), [region]);

    const move = ({ latitude, longitude }: LatLng): void => movable?.onMove({ lat: latitude, lng: longitude });

    // Only direct children with a `coordinate` are clustered.
    return (
        <ClusteredMap
            ref={map}
            provider={PROVIDER_GOOGLE}
            initialRegion={region}
            showsUserLocation={Boolean(user)}
            toolbarEnabled={false}
            clusteringEnabled={!movable}
            clusterColor={palette.accent}
            aria-label={t('map.label')}
            onPress={({ nativeEvent }) => {
                if (nativeEvent.action === 'marker-press') return;
                move(nativeEvent.coordinate);
                onSelect?.(null);
            }}
            style={styles.map}
        >
            {pins.map((pin) => (
                <Marker
                    key={pin.id}
                    coordinate={latLngOf(pin)}
                    anchor={MIDDLE}
                    aria-label={pin.name}
                    onPress={() => onSelect?.(pin.id)}
                >
                    <Dot kind={pin.id === selectedId ? 'selected' : 'place'} />
                </Marker>
            ))}
            {movable?.at && (
                <Marker
                    draggable
                    coordinate={latLngOf(movable.at)}
                    pinColor={palette.accent}
                    aria-label={t('map.pin')}
                    onDragEnd={({ nativeEvent }) => move(nativeEvent.coordinate)}
                />
            )}
        </ClusteredMap>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 }
});
