import { type ReactElement, useState } from 'react';

import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import IconButton from '@components/controls/IconButton';
import Touchable from '@components/controls/Touchable';

import { cluster, coordinatesAt, offsetOf, type Point } from '@util/map/projection';
import { dragged, pixelsOf, type PlotView, viewAround, zoomed } from '@util/map/view';
import { palette, radii, raised, sizes, space } from '@util/theme';

import Dot from './Dot';
import Rings from './Rings';
import { useGestures } from './useGestures';

import type { MapPin, MapProps } from './mapProps';
import type { Coordinates } from '@quietword/contract';

/** A map without tiles: distance rings around the centre, and pins. */
export default function Plot(props: MapProps): ReactElement {
    const { centre, radiusMetres, user, pins = [], selectedId, onSelect, movable } = props;
    const { t } = useTranslation();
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
        onTap({ x, y }) {
            movable?.onMove(
                coordinatesAt(dragged(view, { x: width / 2 - x, y: height / 2 - y }, reach).middle, centre)
            );
            onSelect?.(null);
        }
    });

    // Places in one building never come apart, so each tap picks the next of them.
    function open(group: [MapPin, ...MapPin[]]): void {
        if (hasJustMoved()) return;
        const closer = viewAround(group.map((pin) => offsetOf(pin, centre)));
        if (cluster(group, (pin) => pointOf(pin, closer), sizes.target).length > 1) move(() => closer);
        else onSelect?.((group[group.findIndex(({ id }) => id === selectedId) + 1] ?? group[0]).id);
    }

    const inView = cluster(pins, (pin) => pointOf(pin), sizes.target).filter(
        ({ x, y }) => Math.abs(x) < width / 2 && Math.abs(y) < height / 2
    );
    const hub = pointOf(centre);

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
            </View>
            <View style={styles.controls}>
                <IconButton icon='add' tone='text' label={t('map.zoomIn')} onPress={() => move((v) => zoomed(v, 2))} />
                <IconButton
                    icon='remove'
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
