import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Quietword',
    slug: 'quietword',
    scheme: 'quietword',
    web: { output: 'single' },
    extra: { apiUrl: process.env.API_URL }
};

export default config;
