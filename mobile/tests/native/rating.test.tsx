import { BackHandler } from 'react-native';

import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';

import { useSession } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';

import { gps } from '../support/gps';
import { feedbackOf, tap, visit } from '../support/onSite';
import { renderApp } from '../support/renderApp';
import { callAs, makeThread } from '../support/seed';

jest.mock('expo-location', () => require('../support/gps').location);
jest.mock('react-native-map-clustering', () => {
    const { View } = require('react-native');
    return function ClusteredMap({ ref: _ref, ...props }) {
        return <View testID='google' {...props} />;
    };
});

function queue(place, position) {
    const clientId = randomUUID();
    const rating = { placeId: place.id, score: 1, opinionType: 'complaint', text: 'Still cold.', recommend: false };
    const outgoing = {
        kind: 'rating',
        clientId,
        placeName: place.name,
        photoUri: null,
        rating: { ...rating, position }
    };
    void useSession.getState().account.conversations.outbox.add(outgoing);
    act(() => goTo('Thanks', { clientId }));
}

beforeEach(() => {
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
    await tap('button', 'Open conversation');
    await screen.findAllByText('La sopa estaba fría.');
});

test("the draft outlasts the phone's Back button and an overlong text", async () => {
    const { guest, owner } = await visit();
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = () => act(() => void listen.mock.calls.findLast(([, handler]) => handler()));
    await renderApp({ session: guest });
    await tap('radio', '1 star');

    fireEvent.changeText(await screen.findByLabelText(/Your words/), 'a'.repeat(2001));
    await screen.findByText(/Too long/);
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText(/Your words/), 'Cold soup');
    await tap('checkbox', 'Long wait');
    await tap('button', 'Next');
    await screen.findByText('Step 3 of 3');

    pressBack();
    await screen.findByDisplayValue('Cold soup');
    pressBack();
    await screen.findByText('Continue your rating');
    await tap('radio', '2 stars');
    await tap('button', 'Next');
    await tap('radio', 'Yes');
    await tap('button', 'Submit');
    await screen.findByText(/Sent to/);
    expect(await feedbackOf(owner)).toMatchObject([
        { score: 2, text: 'Cold soup', phraseKeys: ['problem.wait'], photoUrl: null }
    ]);
    pressBack();
    await screen.findByText(/already rated/);
});

test('location is asked for by a tap, not at launch', async () => {
    const { guest } = await visit();
    gps.permission = { granted: false, status: 'undetermined' };
    await renderApp({ session: guest });

    await screen.findByText(/confirms that you are on site/);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await tap('button', 'Use my location');
    await screen.findByText(/You're at/);
});

test("the system's dialog for switching location on opens only for a tap", async () => {
    const { guest } = await visit();
    gps.hasServices = false;
    await renderApp({ session: guest });
    await screen.findByText(/Location is switched off/);
    expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();

    await tap('button', 'Try again');

    await screen.findByText(/You're at/);
    expect(jest.mocked(Location.watchPositionAsync).mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

test.each([
    [/This location is simulated/, () => (gps.mocked = true)],
    [/Location is not allowed/, () => (gps.permission = { granted: false, status: 'denied' })],
    [/Location is switched off/, () => (gps.hasServices = false)],
    [
        /approximate location/,
        () => ((gps.permission = { granted: true, ios: { accuracy: 'reduced' } }), (gps.coords.accuracy = 3000))
    ],
    [/Move outdoors to confirm you are here/, () => (gps.coords.accuracy = 150)],
    [/501 m.* away/, () => (gps.coords.latitude += 0.0045)]
])('Rate now is disabled and says %s', async (words, spoil) => {
    const { guest, place } = await visit();
    spoil();
    await renderApp({ session: guest, path: `/nearby/${place.id}` });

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
    gps.permission = { granted: false, status: 'denied' };
    await renderApp({ session: guest });
    await screen.findByText(/Location is not allowed/);
    queue(place, { lat: place.lat, lng: place.lng, accuracy: 10 });

    await screen.findByDisplayValue('Still cold.');
    await waitFor(() => expect(useSession.getState().account.conversations.outbox.store.getState().items).toEqual([]));
});

test("with a key, Google's map shows, and a pin opens the preview", async () => {
    const { guest } = await visit();
    Constants.expoConfig.extra.hasMapsKey = { ios: true, android: true };
    await renderApp({ session: guest });

    expect((await screen.findByTestId('google')).props.provider).toBe('google');
    fireEvent.press(await screen.findByLabelText('Café Río'));
    await screen.findByRole('button', { name: 'Close' });
});
