import { type ReactElement, useRef, useState } from 'react';

import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import IconButton from '@components/IconButton';
import Touchable from '@components/Touchable';

import { cluster, coordinatesAt, offsetOf, type Point } from '@util/map/projection';
import { palette, radii, raised, sizes, space } from '@util/theme';

import Dot from './Dot';
import Rings from './Rings';

import type { MapPin, MapProps } from './mapProps';
import type { Coordinates } from '@quietword/contract';

const NEAREST_METRES = 25;
const FARTHEST_METRES = 8000;
const TAP_SLOP = 6;
const ORIGIN: Point = { x: 0, y: 0 };

/** A map without tiles: distance rings around the centre, and pins. Drag to move it. */
export default function Plot(props: MapProps): ReactElement {
    const { centre, radiusMetres, user, pins = [], selectedId, onSelect, movable } = props;
    const { t } = useTranslation();
    const formats = useFormats();
    const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
    const [zoomedRadius, setZoomedRadius] = useState<number | null>(null);
    // The point in the middle of the plot, in metres from `centre`. A new centre brings the view back to it.
    const centreKey = `${centre.lat},${centre.lng}`;
    const [moved, setMoved] = useState({ centreKey, to: ORIGIN });
    const middle = moved.centreKey === centreKey ? moved.to : ORIGIN;
    const drag = useRef({ x: 0, y: 0, from: ORIGIN, isTap: true });

    const radius = zoomedRadius ?? radiusMetres;
    const scale = Math.max(Math.min(width, height) - sizes.target, sizes.target) / 2 / radius;
    const zoom = (by: number): void =>
        setZoomedRadius(Math.min(FARTHEST_METRES, Math.max(NEAREST_METRES, radius / by)));

    function pointOf(spot: Coordinates): Point {
        const { x, y } = offsetOf(spot, centre);
        return { x: (x - middle.x) * scale, y: (y - middle.y) * scale };
    }

    function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
        const { x, y, from, isTap } = drag.current;
        if (isTap && Math.hypot(pageX - x, pageY - y) < TAP_SLOP) return;
        drag.current.isTap = false;
        setMoved({ centreKey, to: { x: from.x - (pageX - x) / scale, y: from.y - (pageY - y) / scale } });
    }

    function release({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
        if (!drag.current.isTap) return;
        const tapped = {
            x: middle.x + (locationX - width / 2) / scale,
            y: middle.y + (locationY - height / 2) / scale
        };
        movable?.onMove(coordinatesAt(tapped, centre));
        onSelect?.(null);
    }

    // Places in one building never come apart, so at the closest zoom each tap picks the next of them.
    function open(group: [MapPin, ...MapPin[]]): void {
        if (group.length === 1 || radius <= NEAREST_METRES) {
            onSelect?.((group[group.findIndex(({ id }) => id === selectedId) + 1] ?? group[0]).id);
        } else {
            setMoved({ centreKey, to: offsetOf(group[0], centre) });
            zoom(3);
        }
    }

    const inView = cluster(pins, pointOf, sizes.target).filter(
        ({ x, y }) => Math.abs(x) < width / 2 && Math.abs(y) < height / 2
    );

    return (
        <View
            role='group'
            aria-label={t('map.label')}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            style={styles.plot}
        >
            <View style={[styles.rings, at(pointOf(centre))]}>
                <Rings
                    pixelsPerMetre={scale}
                    reach={Math.hypot(width, height) / 2 + Math.hypot(middle.x, middle.y) * scale}
                />
            </View>
            <View
                onStartShouldSetResponder={() => true}
                onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
                    drag.current = { x: pageX, y: pageY, from: middle, isTap: true };
                }}
                onResponderMove={follow}
                onResponderRelease={release}
                style={StyleSheet.absoluteFill}
            />
            {user && (
                <View role='img' aria-label={t('map.you')} style={[styles.mark, at(pointOf(user))]}>
                    <Dot kind='user' />
                </View>
            )}
            {inView.map(({ items, ...point }) => {
                const isOne = items.length === 1;
                const isSelected = items.some(({ id }) => id === selectedId);
                return (
                    <Touchable
                        key={items[0].id}
                        aria-label={isOne ? items[0].name : t('map.cluster', { n: items.length })}
                        onPress={() => open(items)}
                        style={[styles.pin, at(point)]}
                    >
                        <Dot
                            kind={isSelected ? 'selected' : isOne ? 'place' : 'cluster'}
                            count={isOne ? undefined : formats.number(items.length)}
                        />
                    </Touchable>
                );
            })}
            {movable?.at && (
                <View role='img' aria-label={t('map.pin')} style={[styles.mark, at(pointOf(movable.at))]}>
                    <Dot kind='selected' />
                </View>
            )}
            <View style={styles.zoom}>
                <IconButton icon='add' tone='text' label={t('map.zoomIn')} onPress={() => zoom(2)} />
                <IconButton icon='remove' tone='text' label={t('map.zoomOut')} onPress={() => zoom(1 / 2)} />
            </View>
        </View>
    );
}

/** A transform isn't mirrored in a right-to-left layout, so east stays east. */
function at({ x, y }: Point): ViewStyle {
    return { transform: [{ translateX: x }, { translateY: y }] };
}

const middled = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
    plot: { ...middled, flex: 1, overflow: 'hidden', backgroundColor: palette.wash, userSelect: 'none' },
    rings: { ...middled, position: 'absolute', width: 0, height: 0, pointerEvents: 'none' },
    pin: { position: 'absolute', borderRadius: radii.pill },
    mark: { position: 'absolute', pointerEvents: 'none' },
    zoom: {
        ...raised,
        position: 'absolute',
        top: space.s,
        end: space.s,
        borderRadius: radii.pill,
        backgroundColor: palette.white
    }
});
