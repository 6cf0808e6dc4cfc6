import '@util/language/readerLanguage';

import { Platform } from 'react-native';

import { act, render, screen } from '@testing-library/react-native';

import StreetMap from '@components/map/StreetMap';

jest.mock('react-native-maps', () => {
    const { createElement } = require('react');
    const native = (testID: string) =>
        function NativeView(props: any) {
            return createElement(testID, { ...props, testID, ref: undefined });
        };
    return { __esModule: true, default: native('map'), Marker: native('marker'), PROVIDER_GOOGLE: 'google' };
});

const centre = { lat: 40.4168, lng: -3.7038 };
const pins = [0, 0.00001, 0.004].map((north, n) => ({
    ...centre,
    lat: centre.lat + north,
    id: `${n}`,
    name: `Place ${n}`
}));

test("pins and clusters are drawn in the way that the platform's Google map shows", () => {
    render(<StreetMap centre={centre} radiusMetres={1000} pins={pins} />);

    const markers = screen.getAllByTestId('marker');
    expect(markers).toHaveLength(2);
    for (const marker of markers) {
        if (Platform.OS === 'ios') {
            expect(marker.children).toEqual([]);
            expect(marker.props.pinColor).toBeDefined();
        } else {
            expect(marker.findAllByProps({ collapsable: false })).not.toEqual([]);
        }
    }
});

test('a tap picks a place or moves the pin, and the map tells where it came to rest', () => {
    const [onSelect, onMove, onRest] = [jest.fn(), jest.fn(), jest.fn()];
    render(<StreetMap {...{ centre, pins, onSelect, onRest }} radiusMetres={200} movable={{ at: null, onMove }} />);
    const map = screen.getByTestId('map').props;
    const coordinate = { latitude: 40.5, longitude: -3.6 };

    act(() => screen.getByLabelText('Place 2').props.onPress());
    act(() => map.onPress({ nativeEvent: { coordinate, action: 'marker-press' } }));
    expect(onSelect.mock.calls).toEqual([['2']]);

    act(() => map.onPress({ nativeEvent: { coordinate } }));
    act(() => map.onRegionChangeComplete({ ...coordinate, latitudeDelta: 0.1, longitudeDelta: 0.1 }));
    expect([...onMove.mock.calls, ...onRest.mock.calls]).toEqual(Array(2).fill([{ lat: 40.5, lng: -3.6 }]));
});
