import { Platform } from 'react-native';

import Constants from 'expo-constants';

import GoogleMap from './GoogleMap';
import Plot from './Plot';

import type { MapProps } from './mapProps';
import type { ReactElement } from 'react';

/** Fills its parent. Google's map crashes without a key, so the plain plot stands in. */
export default function PlaceMap(props: MapProps): ReactElement {
    const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
    return hasKey ? <GoogleMap {...props} /> : <Plot {...props} />;
}
