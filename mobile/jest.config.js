// These ship only as ES modules.
const UNTRANSPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    '@shopify/flash-list',
    '@formatjs',
    'supercluster',
    'kdbush',
    'p-limit',
    'yocto-queue'
];

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpDevice.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    moduleNameMapper: {
        // The build for React Native gets no data from Jest's XMLHttpRequest.
        '^axios$': require.resolve('axios/dist/node/axios.cjs'),
        '^ws$': require.resolve('ws'),
        '^@assets/(.*)$': '<rootDir>/assets/$1',
        '^@(components|hooks|locales|providers|screens|util)/(.*)$': '<rootDir>/src/$1/$2'
    }
});

module.exports = {
    globalSetup: '<rootDir>/tests/support/startServer.js',
    globalTeardown: '<rootDir>/tests/support/stopServer.js',
    testTimeout: 180_000,
    maxWorkers: 2,
    projects: [project('ios'), project('android')]
};
