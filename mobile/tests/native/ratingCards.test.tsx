import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { gps } from '../support/gps';
import { feedbackOf, tap, visit } from '../support/onSite';
import { renderApp } from '../support/renderApp';
import { callAs } from '../support/seed';

jest.mock('expo-location', () => require('../support/gps').location);
jest.mock('expo-camera', () => {
    const { View } = require('react-native');
    return {
        Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
        CameraView: (props) => <View testID='camera' {...props} />
    };
});

async function sitDown() {
    const people = await visit();
    const spots = { params: { id: people.place.id }, body: { kind: 'table', labels: ['12'] } };
    const [spot] = (await callAs(people.owner, 'createSpots', spots)).items;
    gps.permission = { granted: false, status: 'undetermined' };
    return { ...people, spot };
}

const scan = async (data: string) => fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });

test('a scanned card asks for the location after the first star, and puts its table on the rating', async () => {
    const { guest, owner, spot } = await sitDown();
    await renderApp({ session: guest });
    await tap('button', 'Scan a card');
    await scan('https://example.com/menu');
    await screen.findByText("We don't know this card");
    await tap('button', 'Scan QR code');
    await scan(spot.url);

    await screen.findByText('Table 12');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await tap('radio', '2 stars');
    await tap('checkbox', 'Cold food');
    await tap('button', 'Next');
    await tap('radio', 'No');
    await tap('button', 'Submit');

    await screen.findByText('Not seen yet');
    expect(await feedbackOf(owner)).toMatchObject([{ score: 2, phraseKeys: ['problem.cold'], spot: { label: '12' } }]);
});

test("a card's link leads to a call in 2 taps, with no location", async () => {
    const { guest, owner, spot } = await sitDown();
    await renderApp({ session: guest, path: `/c/${spot.code}` });

    await tap('button', 'Send someone');
    await tap('button', 'Send');

    await screen.findByText('Not seen yet');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await feedbackOf(owner)).toMatchObject([{ kind: 'call', spot: { label: '12' } }]);
});
