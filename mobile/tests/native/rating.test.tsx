import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';

import { useSession } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';

import { renderApp } from '../support/renderApp';
import { callAs, makePlace, makeThread, makeUser } from '../support/seed';

const mockPhone = { permission: {}, hasServices: true, coords: {} };

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: async () => mockPhone.permission,
    requestForegroundPermissionsAsync: jest.fn(async () => (mockPhone.permission = { granted: true })),
    hasServicesEnabledAsync: async () => mockPhone.hasServices,
    watchPositionAsync: async (_, report) => {
        report({ coords: mockPhone.coords, timestamp: Date.now() });
        return { remove() {} };
    }
}));
jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: async () => ({ granted: false }),
    getPendingResultAsync: async () => null
}));
jest.mock('react-native-maps', () => {
    const { View } = require('react-native');
    return { __esModule: true, default: View, Marker: View, PROVIDER_GOOGLE: 'google' };
});
jest.mock('react-native-map-clustering', () => {
    const { View } = require('react-native');
    return function ClusteredMap({ ref: _ref, ...props }) {
        return <View testID='google' {...props} />;
    };
});

const tap = async (role: string, name: string | RegExp) => fireEvent.press(await screen.findByRole(role, { name }));
const feedbackOf = async (user) => (await callAs(user, 'listFeedback', { query: {} })).items;

/** The server is shared, so each test gets a place of its own, far from the others. */
async function visit(coords = {}) {
    const [guest, owner] = await Promise.all([makeUser('consumer'), makeUser('business')]);
    const place = await makePlace(owner, { lat: 50 * Math.random(), lng: 10 + 150 * Math.random() });
    mockPhone.coords = { latitude: place.lat, longitude: place.lng, accuracy: 10, ...coords };
    return { guest, owner, place };
}

function queue(place, position) {
    const clientId = randomUUID();
    const rating = { placeId: place.id, score: 1, opinionType: 'complaint', text: 'Still cold.', recommend: false };
    const parcel = { kind: 'rating', clientId, placeName: place.name, photoUri: null, rating: { ...rating, position } };
    void useSession.getState().account.loop.outbox.add(parcel);
    act(() => goTo('Thanks', { clientId }));
}

beforeEach(() => {
    Object.assign(mockPhone, { permission: { granted: true }, hasServices: true });
    delete Constants.expoConfig.extra.hasMapsKey;
});

test('four taps send a rating and show its reward, and a second attempt opens it', async () => {
    const { guest, owner, place } = await visit();
    const offer = { title: 'A free coffee', kind: 'gift', expiryDays: 7, auto: true, stock: 1 };
    await callAs(owner, 'createOffer', { params: { id: place.id }, body: offer });
    await renderApp({ session: guest });

    await tap('radio', '2 stars');
    fireEvent.changeText(await screen.findByLabelText(/Your words/), 'La sopa estaba fría.');
    await tap('button', 'Next');
    await tap('radio', 'No');
    await tap('button', 'Submit');

    await screen.findByText('Your reward');
    const [reward] = (await callAs(guest, 'listRewards', { query: {} })).items;
    await screen.findByText(reward.code);
    expect(await feedbackOf(owner)).toMatchObject([
        { score: 2, opinionType: 'complaint', text: 'La sopa estaba fría.', language: 'es', recommend: false }
    ]);

    await tap('button', 'Done');
    await screen.findByText(/already rated/);
    await tap('button', 'Open chat');
    await screen.findAllByText('La sopa estaba fría.');
});

test('the draft outlasts Back, an overlong text and a refused camera', async () => {
    const { guest, owner } = await visit();
    await renderApp({ session: guest });
    await tap('radio', '1 star');

    fireEvent.changeText(await screen.findByLabelText(/Your words/), 'a'.repeat(2001));
    await screen.findByText(/Too long/);
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText(/Your words/), 'Cold soup');
    await tap('checkbox', 'Long wait');
    await tap('button', 'Take a photo');
    await screen.findByText(/Photo access is off/);

    await tap('button', 'Back');
    await tap('radio', '2 stars');
    await tap('button', 'Next');
    await tap('radio', 'Yes');
    await tap('button', 'Submit');
    await screen.findByText(/Sent to/);
    expect(await feedbackOf(owner)).toMatchObject([
        { score: 2, text: 'Cold soup', phraseKeys: ['problem.wait'], photoUrl: null }
    ]);
});

test('location is asked for by a tap, not at launch', async () => {
    const { guest } = await visit();
    mockPhone.permission = { granted: false, status: 'undetermined' };
    await renderApp({ session: guest });

    await screen.findByText(/confirms that you are on site/);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await tap('button', 'Use my position');
    await screen.findByText(/You're at/);
});

test.each([
    [/Location is not allowed/, () => (mockPhone.permission = { granted: false, status: 'denied' })],
    [/Location is switched off/, () => (mockPhone.hasServices = false)],
    [
        /approximate position/,
        () => (
            (mockPhone.permission = { granted: true, ios: { accuracy: 'reduced' } }),
            (mockPhone.coords.accuracy = 3000)
        )
    ],
    [/Move outdoors to confirm you are here/, () => (mockPhone.coords.accuracy = 150)],
    [/501 m.* away/, () => (mockPhone.coords.latitude += 0.0045)]
])('Rate now is disabled and says %s', async (words, spoil) => {
    const { guest, place } = await visit();
    spoil();
    await renderApp({ session: guest, path: `/place/${place.id}` });

    expect(await screen.findByRole('button', { name: 'Rate now' })).toBeDisabled();
    await screen.findByText(words);
});

test('a refused rating offers its words for another try', async () => {
    const { guest, place } = await visit();
    await renderApp({ session: guest });
    await screen.findByText(/You're at/);
    queue(place, { lat: place.lat + 1, lng: place.lng, accuracy: 10 });

    await screen.findByText('You were too far from the place.');
    await tap('button', 'Rate again with this');
    await screen.findByText('Step 1 of 3');
    await tap('radio', '1 star');
    await screen.findByDisplayValue('Still cold.');
});

test("a second rating within a day lands in the first one's composer", async () => {
    const { guest, place } = await makeThread();
    mockPhone.permission = { granted: false, status: 'denied' };
    await renderApp({ session: guest });
    await screen.findByText(/Location is not allowed/);
    queue(place, { lat: place.lat, lng: place.lng, accuracy: 10 });

    await screen.findByDisplayValue('Still cold.');
    await waitFor(() => expect(useSession.getState().account.loop.outbox.store.getState().items).toEqual([]));
});

test("with a key, Google's map shows, and a pin opens the preview", async () => {
    const { guest } = await visit();
    Constants.expoConfig.extra.hasMapsKey = { ios: true, android: true };
    await renderApp({ session: guest });

    expect((await screen.findByTestId('google')).props.provider).toBe('google');
    fireEvent.press(await screen.findByLabelText('Café Río'));
    await screen.findByRole('button', { name: 'Close' });
});
