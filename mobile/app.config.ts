import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID || 'app.quietword';
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

const ACCENT = '#D42430';
const PROMPT_LOCALES: string[] = require('./src/locales/coverage.json').fullLanguages;
const TRANSLATED = readdirSync(join(__dirname, 'src/locales')).flatMap(
    (file) => /^([a-z]{2}(-\w+)?)\.json$/.exec(file)?.[1] ?? []
);

const promptsIn = (locale: string): Record<'location' | 'camera' | 'photos' | 'motion', string> =>
    require(`./src/locales/${locale === 'en' ? 'en/prompts' : locale}.json`).prompts;
const prompts = promptsIn('en');

/** iOS shows a permission's reason in the phone's language. Android words its own. */
function iosPromptsIn(locale: string): { ios: Record<string, string> } {
    const { location, camera, photos, motion } = promptsIn(locale);
    return {
        ios: {
            NSLocationWhenInUseUsageDescription: location,
            NSCameraUsageDescription: camera,
            NSPhotoLibraryUsageDescription: photos,
            NSMotionUsageDescription: motion
        }
    };
}

const inter = Object.entries({ 400: 'Regular', 500: 'Medium', 700: 'Bold' }).map(([weight, name]) => ({
    weight: Number(weight),
    path: require.resolve(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`)
}));

const config: ExpoConfig = {
    name: 'Quietword',
    slug: 'quietword',
    scheme: 'quietword',
    version: '0.3.0',
    icon: './assets/icon.png',
    userInterfaceStyle: 'light',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
        package: APP_ID,
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: ACCENT
        },
        // The cache holds private conversations.
        allowBackup: false,
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW']
    },
    web: { output: 'single', favicon: './assets/mark.png' },
    locales: Object.fromEntries(PROMPT_LOCALES.map((locale) => [locale, iosPromptsIn(locale)])),
    plugins: [
        // Built with the iOS 27 SDK, an app without scenes crashes at launch.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        'expo-system-ui',
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 96, backgroundColor: '#FFFFFF' }],
        [
            'expo-font',
            {
                ios: { fonts: inter.map(({ path }) => path) },
                android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] }
            }
        ],
        // The app mirrors itself, by the language chosen in it.
        ['expo-localization', { supportedLocales: ['en', ...TRANSLATED], supportsRTL: false }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: prompts.location,
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                // The app never asks, but the module links Core Motion, and the store refuses that without a reason.
                motionUsagePermission: prompts.motion
            }
        ],
        [
            'expo-image-picker',
            {
                photosPermission: prompts.photos,
                cameraPermission: prompts.camera,
                microphonePermission: false
            }
        ],
        ['expo-camera', { cameraPermission: prompts.camera, microphonePermission: false, recordAudioAndroid: false }],
        [
            'react-native-maps',
            { iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }
        ]
    ],
    extra: {
        apiUrl: process.env.API_URL || 'http://localhost:3000',
        hasMapsKey: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) }
    }
};

export default config;
