import { type ReactElement, useEffect, useState } from 'react';

import { AdvancedMarker, APIProvider, Map, useMap } from '@vis.gl/react-google-maps';
import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';

import { cluster, coordinatesAt, metresPerPixel, nextIn, offsetOf } from '@util/map/projection';
import { sizes } from '@util/theme';

import Dot, { dotOf } from './Dot';
import { giveUpStreetMap } from './useHasStreetMap.web';

import type { MapPin, StreetMapProps } from './mapProps';
import type { Coordinates } from '@quietword/contract';

const FIRST_ZOOM = 15;
/** Pins that still overlap here are in one building. */
const DOOR_ZOOM = 19;
const MIDDLE = { anchorLeft: '-50%', anchorTop: '-50%' };

const positionOf = ({ lat, lng }: Coordinates): Coordinates => ({ lat, lng });

export default function StreetMap(props: StreetMapProps): ReactElement | null {
    const { centre, onSelect, onRest, movable } = props;
    const { i18n } = useTranslation();
    const settings = useApi('getSite', {}).data?.googleMaps;
    const [zoom, setZoom] = useState(FIRST_ZOOM);
    if (!settings) return null;

    return (
        <APIProvider apiKey={settings.key} language={i18n.language} onError={giveUpStreetMap}>
            <Map
                mapId={settings.mapId}
                defaultCenter={positionOf(centre)}
                defaultZoom={FIRST_ZOOM}
                disableDefaultUI
                zoomControl
                clickableIcons={false}
                onClick={({ detail }) => {
                    if (detail.latLng) movable?.onMove(detail.latLng);
                    onSelect?.(null);
                }}
                onIdle={({ map }) => {
                    setZoom(map.getZoom() ?? FIRST_ZOOM);
                    const middle = map.getCenter()?.toJSON();
                    // Panning round the world takes the longitude past 180.
                    if (middle) onRest?.(coordinatesAt({ x: 0, y: 0 }, middle));
                }}
            >
                <Markers {...props} zoom={zoom} />
            </Map>
        </APIProvider>
    );
}

function Markers(props: StreetMapProps & { zoom: number }): ReactElement {
    const { centre, radiusMetres, user, pins = [], selectedId, onSelect, movable, zoom } = props;
    const { lat, lng } = centre;
    const { t } = useTranslation();
    const formats = useFormats();
    const map = useMap();

    useEffect(() => {
        const cornerAt = (metres: number): Coordinates => coordinatesAt({ x: metres, y: metres }, { lat, lng });
        const [from, to] = [cornerAt(-radiusMetres), cornerAt(radiusMetres)];
        map?.fitBounds({ north: from.lat, west: from.lng, south: to.lat, east: to.lng }, 0);
    }, [map, lat, lng, radiusMetres]);

    function open(group: [MapPin, ...MapPin[]]): void {
        if (group.length === 1 || zoom >= DOOR_ZOOM) onSelect?.(nextIn(group, selectedId).id);
        else map?.moveCamera({ center: positionOf(group[0]), zoom: Math.min(zoom + 2, DOOR_ZOOM) });
    }

    const groups = cluster(pins, (pin) => offsetOf(pin, centre), sizes.target * metresPerPixel(lat, zoom));
    return (
        <>
            {user && (
                <AdvancedMarker {...MIDDLE} position={positionOf(user)} title={t('map.you')}>
                    <Dot kind='user' />
                </AdvancedMarker>
            )}
            {groups.map(({ items }) => (
                <AdvancedMarker
                    key={items[0].id}
                    {...MIDDLE}
                    position={positionOf(items[0])}
                    title={items.length === 1 ? items[0].name : t('map.cluster', { n: items.length })}
                    onClick={() => open(items)}
                >
                    <Dot {...dotOf(items, selectedId, formats.number)} />
                </AdvancedMarker>
            ))}
            {movable?.at && (
                <AdvancedMarker
                    position={positionOf(movable.at)}
                    title={t('map.pin')}
                    onDragEnd={({ latLng }) => latLng && movable.onMove(latLng.toJSON())}
                />
            )}
        </>
    );
}
