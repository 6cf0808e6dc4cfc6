import type { Sensor } from './sensor';
import type { Coordinates } from '@quietword/contract';

/** For the demo: a device that stands still at a spot. */
export function sensorAt({ lat, lng }: Coordinates): Sensor {
    return {
        access: async () => 'granted',
        watch(onFix) {
            onFix({ lat, lng, accuracy: 10, takenAt: Date.now(), mocked: false });
            return () => undefined;
        }
    };
}
