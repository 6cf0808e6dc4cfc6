import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import { StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';
import ClusteredMap from 'react-native-map-clustering';
import { type LatLng, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { useFormats } from '@hooks/useFormats';

import { METRES_PER_DEGREE } from '@util/map/projection';
import { palette } from '@util/theme';

import DotMarker from './DotMarker';

import type { StreetMapProps } from './mapProps';
import type { Coordinates } from '@quietword/contract';
import type MapView from 'react-native-maps';

/** As react-native-map-clustering hands it over. */
interface Cluster {
    id: number;
    geometry: { coordinates: [lng: number, lat: number] };
    properties: { point_count: number };
    onPress: () => void;
}

const latLngOf = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

export default function StreetMap(props: StreetMapProps): ReactElement {
    const { centre, radiusMetres, user, pins = [], selectedId, onSelect, onRest, movable } = props;
    const { lat, lng } = centre;
    const { t } = useTranslation();
    const formats = useFormats();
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
            renderCluster={({ id, geometry: { coordinates }, properties, onPress }: Cluster) => (
                <DotMarker
                    key={`cluster ${id}`}
                    kind='cluster'
                    count={formats.number(properties.point_count)}
                    coordinate={{ longitude: coordinates[0], latitude: coordinates[1] }}
                    aria-label={t('map.cluster', { n: properties.point_count })}
                    onPress={onPress}
                />
            )}
            onRegionChangeComplete={({ latitude, longitude }) => onRest?.({ lat: latitude, lng: longitude })}
            aria-label={t('map.label')}
            onPress={({ nativeEvent }) => {
                if (nativeEvent.action === 'marker-press') return;
                move(nativeEvent.coordinate);
                onSelect?.(null);
            }}
            style={styles.map}
        >
            {pins.map((pin) => (
                <DotMarker
                    key={pin.id}
                    kind={pin.id === selectedId ? 'selected' : 'place'}
                    coordinate={latLngOf(pin)}
                    aria-label={pin.name}
                    onPress={() => onSelect?.(pin.id)}
                />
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
