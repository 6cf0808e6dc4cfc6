import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useFocusedStore } from '@hooks/useFocusedStore';
import { useIsForeground } from '@hooks/useIsForeground';

import { sensor } from '@util/location/sensor';
import { createTracker, type Tracker } from '@util/location/tracker';

import type { Whereabouts } from '@util/location/presence';

interface LocationProviderProps {
    children: ReactNode;
}

const TrackerContext = createContext<Tracker | null>(null);

export default function LocationProvider({ children }: LocationProviderProps): ReactElement {
    const [tracker] = useState(() => createTracker(sensor));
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
