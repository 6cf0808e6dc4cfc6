import Constants from 'expo-constants';

/** `API_URL` at build time. */
export const serverUrl = String(Constants.expoConfig?.extra?.apiUrl).replace(/\/+$/, '');
