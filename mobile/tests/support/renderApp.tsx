import { Linking } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import { startSession } from '@util/account/session';

import Root from '../../app/Root';

import type { Session } from '@quietword/contract';

/** Launches the real app, with `session` stored on the device, from a link to `path`. */
export async function renderApp({ session, path }: { session?: Session; path?: string } = {}) {
    if (session) await startSession(session);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `quietword:/${path}` : null);
    render(<Root />);
    await screen.findAllByRole('heading');
}
