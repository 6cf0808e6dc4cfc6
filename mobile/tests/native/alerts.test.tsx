import { Platform, Vibration } from 'react-native';

import { randomUUID } from 'node:crypto';

import { durations } from '@quietword/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';

import * as session from '@util/account/session';
import { refreshPermission, requestPermission } from '@util/alerts/permission';
import { remindOfRatings } from '@util/alerts/ratingReminders';
import { navigationRef } from '@util/navigation/navigate';

import { device } from '../support/device';
import { tap } from '../support/onSite';
import { renderApp } from '../support/renderApp';
import { callAs, HERE, makePlace, makeThread, makeUser } from '../support/seed';

const push = (data: object) => ({ request: { identifier: randomUUID(), content: { data } } });

test('the token reaches the server once permission is given, and again when it changes', async () => {
    const calls = jest.spyOn(session, 'call');
    const replyTo = (token: string) => {
        const index = calls.mock.calls.findIndex(
            ([name, { body }]: any) => name === 'setDevice' && body.token === token && body.platform === Platform.OS
        );
        expect(index).toBeGreaterThanOrEqual(0);
        return calls.mock.results[index].value;
    };
    await renderApp({ session: await makeUser('business') });
    expect(device.tokenListeners.size).toBe(0);

    await act(requestPermission);
    await waitFor(() => replyTo(device.pushToken));
    device.tokenListeners.forEach((listener) => listener({ data: 'renewed-token' }));
    await waitFor(() => replyTo('renewed-token'));
    calls.mockRestore();
});

test('the tap that launched the app opens its thread, whose pushes then stay quiet', async () => {
    const { owner, feedback } = await makeThread();
    const data = { feedbackId: feedback.id, userId: owner.user.id };
    device.lastTap = { notification: push(data) };
    await renderApp({ session: owner });

    await waitFor(() =>
        expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Thread', params: { feedbackId: feedback.id } })
    );
    expect(device.lastTap).toBeNull();
    expect(await device.handler.handleNotification(push(data))).toMatchObject({ shouldShowBanner: false });
    expect(await device.handler.handleNotification(push({ ...data, feedbackId: randomUUID() }))).toMatchObject({
        shouldShowBanner: true
    });
});

test('a first reply takes two taps: the push, and a ready reply', async () => {
    const { guest, owner, feedback } = await makeThread();
    await renderApp({ session: owner });
    const notification = push({ feedbackId: feedback.id, userId: owner.user.id });

    act(() => device.tapListeners.forEach((listener) => listener({ notification })));
    await tap('button', 'Someone is coming to you now.');

    await waitFor(async () =>
        expect(await callAs(guest, 'getFeedback', { params: { id: feedback.id } })).toMatchObject({
            lastMessage: { phraseKey: 'reply.coming' }
        })
    );
});

test("another user's push is neither shown nor opened, and the icon counts what is unread", async () => {
    const { guest, owner, feedback } = await makeThread();
    await renderApp({ session: owner });
    await screen.findByRole('heading', { name: 'My Places' });
    const notification = push({ feedbackId: feedback.id, userId: guest.user.id });

    act(() => device.tapListeners.forEach((listener) => listener({ notification })));
    expect(navigationRef.getCurrentRoute()?.name).toBe('MyPlaces');
    expect(await device.handler.handleNotification(notification)).toMatchObject({ shouldShowBanner: false });
    await waitFor(() => expect(device.badge).toBe(1));
});

test('a queued rating has a reminder before it runs out, until it is sent', async () => {
    const queuedAt = Date.now();
    const store = createStore(() => ({ items: [{ kind: 'rating', clientId: 'a', placeName: 'Café Río', queuedAt }] }));
    const stop = remindOfRatings({ store } as any, 'user');

    await waitFor(() =>
        expect(device.scheduled.get('a').trigger.date).toBeLessThan(queuedAt + durations.queuedRatingMs)
    );
    store.setState({ items: [] });
    await waitFor(() => expect(device.scheduled.size).toBe(0));
    stop();
});

const GRANTED = { granted: true, status: 'granted', canAskAgain: true };

test.each([
    ['the app', { permission: { granted: false, status: 'denied', canAskAgain: false } }],
    ['the app, on Android 13', { permission: { ...GRANTED, status: 'denied' } }],
    ['its channel', { channel: { importance: 2 } }]
])('with notifications switched off for %s, the server is told to push no more', async (_what, settings) => {
    const owner = await makeUser('business');
    const status = async () => (await callAs(owner, 'getDevice')).status;
    device.permission = GRANTED;
    await renderApp({ session: owner, path: '/settings/notifications' });
    // This server has no credentials for phones.
    await screen.findByText(/isn't set up to notify/);
    expect(await status()).toBe('unsupported');

    Object.assign(device, settings);
    await act(refreshPermission);
    await screen.findByText(/Notifications are blocked/);
    await waitFor(async () => expect(await status()).toBe('none'));
});

test('reading the last unread thread leaves the tray alone', async () => {
    const { owner, feedback } = await makeThread();
    device.tray = ['A reminder of another thread'];
    await renderApp({ session: owner });
    await waitFor(() => expect(device.badge).toBe(1));
    await callAs(owner, 'openFeedback', { params: { id: feedback.id }, body: {} });
    await screen.findByRole('tab', { name: 'Inbox' });
    await waitFor(() => expect(device.badge).toBe(Platform.OS === 'ios' ? 0 : 1));
    expect(device.tray).toHaveLength(1);
});

test('a problem that arrives while the app is open vibrates and sounds, without its words', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    const { owner, place } = await makeThread();
    await renderApp({ session: owner });
    await waitFor(() => expect(device.badge).toBe(1));
    vibrate.mockClear();
    const rating = { score: 1, opinionType: 'complaint', text: 'A secret', recommend: false };
    await callAs(await makeUser('consumer'), 'submitFeedback', {
        body: { ...rating, clientId: 'a', placeId: place.id, position: { ...HERE, accuracy: 10 } }
    });
    await waitFor(() => expect(vibrate).toHaveBeenCalledTimes(1));
    expect([...device.scheduled.values()].at(-1).content).toMatchObject({
        body: '1 star\nYou have new feedback.',
        sound: true
    });
});

test("an invitation's link leads into the Inbox, with a member's three tabs", async () => {
    const owner = await makeUser('business');
    const place = await makePlace(owner);
    const { token } = await callAs(owner, 'createInvitation', { params: { id: place.id } });
    await renderApp({ session: await makeUser('business'), path: `/join?token=${token}` });
    await tap('button', 'Join the team');
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Inbox'));
    await waitFor(() => expect(screen.getAllByRole('tab')).toHaveLength(3));
});
