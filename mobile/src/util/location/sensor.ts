import { Linking } from 'react-native';

import * as Location from 'expo-location';

import type { Access, Fix } from './presence';

export interface Sensor {
    /** Shows the system's prompt only when `asks` is set. */
    access(asks: boolean): Promise<Access>;
    /** Returns the way to stop. */
    watch(onFix: (fix: Fix) => void): () => void;
    openSettings?: () => Promise<void>;
}

// The default accuracy is about 100 m, which is exactly the limit for rating.
const WATCH = { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 };

export const sensor: Sensor = {
    async access(asks) {
        const { granted, status, ios, android } = await (asks
            ? Location.requestForegroundPermissionsAsync()
            : Location.getForegroundPermissionsAsync());
        if (status === Location.PermissionStatus.UNDETERMINED && !asks) return 'not_asked';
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
