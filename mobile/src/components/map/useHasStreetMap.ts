import { Platform } from 'react-native';

import Constants from 'expo-constants';

/** Google's map crashes without a key. */
export function useHasStreetMap(): boolean {
    return Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
}
