import { StyleSheet } from 'react-native';

import { screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderApp } from '../support/renderApp';
import { makeUser } from '../support/seed';

const NOTCH = 59;

const sidePadding = (node: any): number =>
    node
        ? (typeof node.type === 'string' ? Number(StyleSheet.flatten(node.props.style)?.paddingHorizontal ?? 0) : 0) +
          sidePadding(node.parent)
        : 0;

test.each([
    ['the sign-in screen', async () => undefined],
    ['the Inbox', () => makeUser('business')]
])('%s stays clear of a notch at the side', async (_, signIn) => {
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, bottom: 21, left: 0, right: NOTCH });

    await renderApp({ session: await signIn() });

    expect(sidePadding(screen.getAllByRole('heading')[0])).toBeGreaterThanOrEqual(NOTCH);
});
