import { AccessibilityInfo } from 'react-native';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { connectAs } from '../../../server/tests/support/sockets';
import { tap } from '../support/onSite';
import { renderApp } from '../support/renderApp';
import { callAs, makeThread, server } from '../support/seed';

const press = (name: string) => tap('button', name);

test('a manager opens a thread from a link, and answers with a ready reply and their own words', async () => {
    const { guest, owner, feedback } = await makeThread();
    const params = { id: feedback.id };
    await renderApp({ session: owner, path: `/thread/${feedback.id}` });

    await screen.findByText('Seen');
    await press('Someone is coming to you now.');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Which table?');
    await press('Send');

    await screen.findByText('In conversation');
    await waitFor(async () =>
        expect((await callAs(guest, 'listMessages', { params, query: {} })).items).toMatchObject([
            { phraseKey: 'reply.coming' },
            { text: 'Which table?' }
        ])
    );
    await callAs(guest, 'resolveFeedback', { params });
    await screen.findByRole('button', { name: 'Reopen' });
});

test('a guest loses edit and delete when the manager opens it, and may send 1,000 characters but no more', async () => {
    const { guest, owner, feedback } = await makeThread();
    await renderApp({ session: guest, path: `/thread/${feedback.id}` });
    await screen.findByRole('button', { name: 'Edit' });

    await callAs(owner, 'openFeedback', { params: { id: feedback.id }, body: {} });
    await screen.findByText('Seen');
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();

    const longest = `${'a'.repeat(999)}👨‍👩‍👧‍👦`;
    fireEvent.changeText(screen.getByLabelText('Message'), `${longest}a`);
    await screen.findByText('Too long. The character limit is 1,000.');
    fireEvent.changeText(screen.getByLabelText('Message'), longest);
    await press('Send');
    await screen.findByText('In conversation');
});

test("a new message is spoken by the phone's screen reader, and marked read", async () => {
    const { guest, owner, feedback } = await makeThread();
    await renderApp({ session: guest, path: `/thread/${feedback.id}` });
    await screen.findByText('New');
    const socket = await connectAs(server, owner);

    await socket.say(feedback.id, 'Which table?');

    await socket.next('message:read');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        expect.stringContaining('Which table?'),
        { queue: true }
    );
    socket.close();
});

test('a double tap resolves a thread, and does not reopen it', async () => {
    const { guest, feedback } = await makeThread();
    await renderApp({ session: guest, path: `/thread/${feedback.id}` });
    const tapAt = async (name: string, timestamp: number) =>
        fireEvent.press(await screen.findByRole('button', { name }), {
            nativeEvent: { pageX: 300, pageY: 80, timestamp }
        });

    await tapAt('Mark as resolved', 1000);
    await tapAt('Reopen', 1200);
    await press('Thank you.');
    await screen.findByText('Sent');
    expect(await callAs(guest, 'getFeedback', { params: { id: feedback.id } })).toMatchObject({ state: 'resolved' });

    await tapAt('Reopen', 3000);
    await screen.findByRole('button', { name: 'Mark as resolved' });
});
