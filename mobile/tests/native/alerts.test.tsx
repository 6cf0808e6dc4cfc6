import { Platform } from 'react-native';

import { randomUUID } from 'node:crypto';

import { durations } from '@quietword/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';

import * as session from '@util/account/session';
import { requestPermission } from '@util/alerts/permission';
import { remindOfRatings } from '@util/alerts/ratingReminders';
import { navigationRef } from '@util/navigation/navigate';

import { device } from '../support/device';
import { tap } from '../support/onSite';
import { renderApp } from '../support/renderApp';
import { callAs, makeThread, makeUser } from '../support/seed';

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
