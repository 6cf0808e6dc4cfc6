// Only the device is mocked. HTTP and the socket are real, and reach a real server.
import 'react-native-gesture-handler/jestSetup';

import { AppState, Linking } from 'react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';

import { resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-notifications', () => require('./device').notifications);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-constants', () => {
    const actual = jest.requireActual('expo-constants');
    const expoConfig = { extra: { apiUrl: JSON.parse(process.env.STAND_IN!).url } };
    return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('react-native-maps', () => {
    const { View } = require('react-native');
    return { __esModule: true, default: View, Marker: View, PROVIDER_GOOGLE: 'google' };
});
// Nothing is laid out under Jest, so a list needs to be told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const size = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: size(800),
        measureFirstChildLayout: size(800),
        measureItemLayout: size(80)
    };
});

Object.assign(globalThis, { WebSocket: require('ws').WebSocket });
Object.assign(AppState, { currentState: 'active' });
// The first screen of a run waits for Babel.
configure({ asyncUtilTimeout: 60_000 });

// The server's replies come when they come, outside any `act`.
const logError = console.error;
console.error = (...parts) => void (String(parts[0]).includes('not wrapped in act') || logError(...parts));

afterEach(async () => {
    cleanup();
    await require('@util/account/session').endSession('deleted');
    require('@util/account/session').useSession.setState({ endedBy: null });
    require('@util/storage/preferences').usePreferences.setState({ agreed: null });
    await AsyncStorage.clear();
    resetDevice();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    jest.clearAllMocks();
});
