import { Platform } from 'react-native';

import { type MapMarkerProps, Marker } from 'react-native-maps';

import { palette } from '@util/theme';

import Dot, { type DotProps } from './Dot';

import type { ReactElement } from 'react';

type DotMarkerProps = DotProps & Pick<MapMarkerProps, 'coordinate' | 'onPress' | 'aria-label'>;

const MIDDLE = { x: 0.5, y: 0.5 };
const PIN_COLOURS = {
    place: palette.accent,
    selected: palette.deepAccent,
    cluster: palette.waiting,
    user: palette.text
};

/** On iOS, Google's provider gives a marker's children a frame of no size, so its own pins stand in for the dots. */
export default function DotMarker({ kind, count, ...marker }: DotMarkerProps): ReactElement {
    return Platform.OS === 'ios' ? (
        <Marker {...marker} pinColor={PIN_COLOURS[kind]} />
    ) : (
        <Marker {...marker} anchor={MIDDLE}>
            <Dot kind={kind} count={count} />
        </Marker>
    );
}
