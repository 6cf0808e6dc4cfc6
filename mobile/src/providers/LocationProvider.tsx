import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useFocusedStore } from '@hooks/useFocusedStore';
import { useIsForeground } from '@hooks/useIsForeground';
import { useRead } from '@hooks/useRead';

import { sensor } from '@util/location/sensor';
import { sensorAt } from '@util/location/sensorAt';
import { createTracker, type Tracker } from '@util/location/tracker';

import type { Whereabouts } from '@util/location/presence';

interface LocationProviderProps {
    children: ReactNode;
}

/** About 330 m: the demo starts in sight of its first place, but too far away to rate it. */
const DEMO_OFFSET_DEGREES = 0.003;

const TrackerContext = createContext<Tracker | null>(null);

export default function LocationProvider({ children }: LocationProviderProps): ReactElement {
    const [tracker] = useState(() => createTracker(sensor));
    const { lat, lng } = useRead('getSite', {}).data?.demo?.spots[0] ?? {};

    useEffect(() => {
        if (lat !== undefined && lng !== undefined)
            tracker.setSensor(sensorAt({ lat: lat - DEMO_OFFSET_DEGREES, lng }));
    }, [tracker, lat, lng]);

    return <TrackerContext value={tracker}>{children}</TrackerContext>;
}

/** Only its `request` and `locate` ever prompt. */
export function useLocation(): Tracker {
    const tracker = useContext(TrackerContext);
    if (!tracker) throw new Error('There is no LocationProvider');
    return tracker;
}

/** Watches the position while the screen is in front. It renders at every fix, so keep it out of long lists. */
export function useWhereabouts(): Whereabouts {
    const tracker = useLocation();
    const isFocused = useIsFocused();
    const isWatching = useIsForeground() && isFocused;
    useEffect(() => (isWatching ? tracker.hold() : undefined), [tracker, isWatching]);
    return useFocusedStore(tracker.store, (whereabouts) => whereabouts);
}
