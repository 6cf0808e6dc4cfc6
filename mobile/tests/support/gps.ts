export const gps: any = {};

/** Stands in for expo-location. */
export const location = {
    Accuracy: { High: 4 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: async () => gps.permission,
    requestForegroundPermissionsAsync: jest.fn(async () => (gps.permission = { granted: true })),
    hasServicesEnabledAsync: async () => gps.hasServices,
    enableNetworkProviderAsync: jest.fn(async () => void (gps.hasServices = true)),
    watchPositionAsync: jest.fn(async (_, report) => {
        report({ coords: gps.coords, mocked: gps.mocked, timestamp: Date.now() });
        return { remove() {} };
    })
};
