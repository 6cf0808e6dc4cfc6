import { Linking } from 'react-native';

import * as Location from 'expo-location';

import type { Sensor } from '@quietword/client/location/sensor';

const WATCH: Location.LocationOptions = {
    // The default is about 100 m, which is exactly the limit for rating.
    accuracy: Location.Accuracy.High,
    timeInterval: 2000,
    distanceInterval: 0,
    // Android would otherwise open its dialog at every watch, with no tap behind it.
    mayShowUserSettingsDialog: false
};

export const sensor: Sensor = {
    async access(asks) {
        const { granted, status, ios, android } = await (asks
            ? Location.requestForegroundPermissionsAsync()
            : Location.getForegroundPermissionsAsync());
        if (status === Location.PermissionStatus.UNDETERMINED && !asks) return 'not_asked';
        // Android offers to switch location on. Declining rejects, and the next line tells the outcome.
        if (asks && granted) await Location.enableNetworkProviderAsync().catch(() => undefined);
        if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
        if (!granted) return 'refused';
        return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
    },
    watch(onFix) {
        const watching = Location.watchPositionAsync(WATCH, ({ coords, timestamp, mocked = false }) =>
            onFix({
                lat: coords.latitude,
                lng: coords.longitude,
                accuracy: coords.accuracy ?? 0,
                takenAt: timestamp,
                mocked
            })
        ).catch(console.warn);
        return () => void watching.then((subscription) => subscription?.remove());
    },
    openSettings: () => Linking.openSettings()
};
