import { type ReactElement, useEffect, useState } from 'react';

import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import IconButton from '@components/controls/IconButton';
import Touchable from '@components/controls/Touchable';

import { placeLabels } from '@util/map/labels';
import { cluster, coordinatesAt, nextIn, offsetOf, type Point } from '@util/map/projection';
import { dragged, pixelsOf, type PlotView, viewAround, zoomed } from '@util/map/view';
import { palette, radii, raised, sizes, space } from '@util/theme';

import Dot, { dotOf } from './Dot';
import PinName from './PinName';
import Rings from './Rings';
import { useGestures } from './useGestures';

import type { MapPin, MapProps } from './mapProps';
import type { Coordinates } from '@quietword/contract';

const REST_MS = 300;
const MOST_NAMES = 12;
const CONTROLS = { width: sizes.target + 2 * space.s, height: 3 * sizes.target + 2 * space.s };

/** A map without tiles: distance rings around the centre, and named pins. */
export default function Plot(props: MapProps): ReactElement {
    const { centre, radiusMetres, user, pins = [], selectedId, onSelect, onRest } = props;
    const { t, i18n } = useTranslation();
    const isMirrored = i18n.dir() === 'rtl';
    const formats = useFormats();
    const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
    const reach = Math.max(Math.min(width, height) - sizes.target, sizes.target) / 2;

    // A new centre or a new search brings the first view back.
    const subject = `${centre.lat} ${centre.lng} ${radiusMetres}`;
    const first: PlotView = { middle: { x: 0, y: 0 }, radius: radiusMetres };
    const [moved, setMoved] = useState<{ subject: string; view: PlotView }>();
    const view = moved?.subject === subject ? moved.view : first;
    const move = (change: (from: PlotView) => PlotView): void =>
        setMoved((held) => ({ subject, view: change(held?.subject === subject ? held.view : first) }));

    const pointOf = (spot: Coordinates, within = view): Point => pixelsOf(offsetOf(spot, centre), within, reach);

    const { handlers, hasJustMoved } = useGestures({
        onMove: (pixels, zoom) => move((from) => zoomed(dragged(from, pixels, reach), zoom)),
        onTap: () => onSelect?.(null)
    });

    const { lat, lng } = coordinatesAt(view.middle, centre);
    useEffect(() => {
        const timer = setTimeout(() => onRest?.({ lat, lng }), REST_MS);
        return () => clearTimeout(timer);
    }, [lat, lng, onRest]);

    function open(group: [MapPin, ...MapPin[]]): void {
        if (hasJustMoved()) return;
        const closer = viewAround(group.map((pin) => offsetOf(pin, centre)));
        if (cluster(group, (pin) => pointOf(pin, closer), sizes.target).length > 1) move(() => closer);
        else onSelect?.(nextIn(group, selectedId).id);
    }

    const inView = cluster(pins, (pin) => pointOf(pin), sizes.target).filter(
        ({ x, y }) => Math.abs(x) < width / 2 && Math.abs(y) < height / 2
    );
    const hub = pointOf(centre);
    const nameOf = ([{ name }, ...others]: [MapPin, ...MapPin[]]): string =>
        others.length === 0 ? name : `${name} +${formats.number(others.length)}`;
    const labels = placeLabels(
        [
            ...inView.map(({ items, x, y }, rank) => ({ x, y, name: rank < MOST_NAMES ? nameOf(items) : undefined })),
            ...(user ? [pointOf(user)] : [])
        ],
        { width, height },
        [{ ...CONTROLS, x: ((isMirrored ? -1 : 1) * (width - CONTROLS.width)) / 2, y: (CONTROLS.height - height) / 2 }]
    );

    return (
        <View
            role='group'
            aria-label={t('map.label')}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            style={styles.plot}
        >
            <View {...handlers} style={styles.surface}>
                <View style={[styles.rings, at(hub)]}>
                    <Rings
                        pixelsPerMetre={reach / view.radius}
                        reach={Math.hypot(width, height) / 2 + Math.hypot(hub.x, hub.y)}
                    />
                </View>
                {user && (
                    <View role='img' aria-label={t('map.you')} style={[styles.mark, at(pointOf(user))]}>
                        <Dot kind='user' />
                    </View>
                )}
                {inView.map(
                    ({ items }, rank) =>
                        labels[rank] && <PinName key={items[0].id} name={nameOf(items)} label={labels[rank]} />
                )}
                {inView.map(({ items, ...point }) => (
                    <Touchable
                        key={items[0].id}
                        repeats
                        aria-label={items.length === 1 ? items[0].name : t('map.cluster', { n: items.length })}
                        onPress={() => open(items)}
                        style={[styles.pin, at(point)]}
                    >
                        <Dot {...dotOf(items, selectedId, formats.number)} />
                    </Touchable>
                ))}
            </View>
            <View style={styles.controls}>
                <IconButton
                    icon='add'
                    repeats
                    tone='text'
                    label={t('map.zoomIn')}
                    onPress={() => move((v) => zoomed(v, 2))}
                />
                <IconButton
                    icon='remove'
                    repeats
                    tone='text'
                    label={t('map.zoomOut')}
                    onPress={() => move((v) => zoomed(v, 1 / 2))}
                />
                <IconButton
                    icon='locate-outline'
                    tone='text'
                    label={t('map.reset')}
                    onPress={() => move(() => first)}
                />
            </View>
        </View>
    );
}

/** A transform isn't mirrored in a right-to-left layout, so east stays east. */
function at({ x, y }: Point): ViewStyle {
    return { transform: [{ translateX: x }, { translateY: y }] };
}

const middled = { alignItems: 'center', justifyContent: 'center' } as const;
/** In a browser, a swipe up or down still scrolls the page around the plot, and a pinch doesn't zoom it. */
const pageGestures = { touchAction: 'pan-y' };

const styles = StyleSheet.create({
    plot: { flex: 1, overflow: 'hidden', backgroundColor: palette.wash, userSelect: 'none' },
    surface: { ...middled, ...pageGestures, flex: 1 },
    rings: { ...middled, position: 'absolute', width: 0, height: 0, pointerEvents: 'none' },
    pin: { position: 'absolute', borderRadius: radii.pill },
    mark: { position: 'absolute', pointerEvents: 'none' },
    controls: {
        ...raised,
        position: 'absolute',
        top: space.s,
        end: space.s,
        borderRadius: radii.pill,
        backgroundColor: palette.white
    }
});
