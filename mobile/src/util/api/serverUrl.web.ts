import Constants from 'expo-constants';

// The built web app is served by the API's own server. Only the Expo dev server is somewhere else.
const devUrl: unknown = __DEV__ && Constants.expoConfig?.extra?.apiUrl;

export const serverUrl = typeof devUrl === 'string' ? devUrl.replace(/\/+$/, '') : window.location.origin;
