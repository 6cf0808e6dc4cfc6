import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { storageKey } from '@quietword/client/storage/collection';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { endSession, startSession } from '@util/account/session';

import { device, notifications } from '../support/device';
import { renderApp } from '../support/renderApp';
import { callAs, makeUser, PASSWORD, server } from '../support/seed';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

function mailTo(email: string) {
    const folder = `${server.dataDir}/mail`;
    const mails = readdirSync(folder).filter((name) => name.endsWith('.eml'));
    return mails.map((name) => readFileSync(`${folder}/${name}`, 'utf8')).find((text) => text.includes(email))!;
}

const mailedToken = (email: string) => mailTo(email).match(/token=([\w-]+)/)![1];

test('signing in keeps the tokens in secure storage only, and signing out ends them', async () => {
    const { user } = await makeUser('business');
    await renderApp();

    await type('E-mail', ` ${user.email.toUpperCase()}`);
    await type('Password', 'not the password');
    await press('Sign in');
    await screen.findByText("That e-mail and password don't match.");
    await type('Password', PASSWORD);
    await press('Sign in');
    await screen.findByRole('heading', { name: 'My Places' });

    const tokens = JSON.parse(device.keychain.get('quietword.tokens')!);
    const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(tokens.userId).toBe(user.id);
    expect(plain).not.toContain(tokens.refreshToken);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    fireEvent.press(screen.getByLabelText('Settings'));
    await press(/Sign out/);
    await screen.findByText('A quiet word with whoever is in charge.');
    await waitFor(() => expect(device.keychain.size).toBe(0));
    expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
    await waitFor(() => expect(callAs(tokens, 'getMe')).rejects.toMatchObject({ code: 'unauthorized' }));
});

test('a sign-in link leads a new address through its role and a password', async () => {
    const email = `${randomUUID()}@example.com`;
    await callAs(null, 'requestLink', { body: { email } });
    await renderApp({ path: `/link?token=${mailedToken(email)}` });

    await screen.findByText(new RegExp(`signs you in as .?${email}`));
    expect(device.keychain.size).toBe(0);
    await press('Sign in');
    fireEvent.press(await screen.findByRole('radio', { name: /Business/ }));
    await type('Your name', 'Sample manager');
    await press('Continue');
    await type('New password', PASSWORD);
    await press('Save');
    await screen.findByRole('heading', { name: 'My Places' });

    const { user } = await callAs(null, 'signIn', { body: { email, password: PASSWORD } });
    expect(user).toMatchObject({ role: 'business', displayName: 'Sample manager' });
});

test('signing up mails a code, which Settings asks for', async () => {
    const email = `${randomUUID()}@example.com`;
    await renderApp({ path: '/sign-up' });
    await type('Your name', 'Sample guest');
    await type('E-mail', email);
    await type('Password', PASSWORD);
    await press('Create account');
    fireEvent.press(await screen.findByLabelText('Settings'));
    await press(/Confirm your e-mail/);

    await type('6-digit code', await waitFor(() => mailTo(email).match(/^\d{6}(?=\r)/m)![0]));
    await waitFor(() => expect(screen.queryByText('Confirm your e-mail')).toBeNull());
    expect((await callAs(null, 'signIn', { body: { email, password: PASSWORD } })).user.emailVerified).toBe(true);
});

test("signing out deletes the drafts' photos, and deleting the account also those that wait to be sent", async () => {
    const session = await makeUser('consumer');
    const { user } = session;
    await startSession(session);
    const files = ['logo', 'draft', 'queued'].map((name) => new File(Paths.document, `${name}.jpg`));
    files.forEach((file) => file.write('sample'));
    const [logo, draft, queued] = files.map(({ uri }) => uri);
    await AsyncStorage.multiSet([
        [storageKey(user.id, 'drafts', 'a'), JSON.stringify({ logo: { uri: logo }, photoUri: draft })],
        [storageKey(user.id, 'drafts', 'b'), JSON.stringify({ photoUri: queued })],
        [
            storageKey(user.id, 'outbox', 'c'),
            JSON.stringify({ kind: 'photo', clientId: 'c', photoUri: queued, failure: { code: 'too_old' } })
        ]
    ]);

    await endSession('signedOut');
    expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
    await startSession(session);
    await endSession('deleted');
    expect(files[2].exists).toBe(false);
});
