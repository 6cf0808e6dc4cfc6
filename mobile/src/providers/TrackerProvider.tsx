import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';

import { createTracker, type Tracker } from '@quietword/client/location/tracker';

import { useFocusedStore } from '@hooks/useFocusedStore';
import { useIsForeground } from '@hooks/useIsForeground';
import { useIsInFront } from '@hooks/useIsInFront';

import { sensor } from '@util/location/sensor';

import type { Whereabouts } from '@quietword/client/location/presence';

interface TrackerProviderProps {
    children: ReactNode;
}

const TrackerContext = createContext<Tracker | null>(null);

export default function TrackerProvider({ children }: TrackerProviderProps): ReactElement {
    const [tracker] = useState(() => createTracker(sensor));
    return <TrackerContext value={tracker}>{children}</TrackerContext>;
}

/** Only its `request` and `locate` ever prompt. */
export function useTracker(): Tracker {
    const tracker = useContext(TrackerContext);
    if (!tracker) throw new Error('There is no TrackerProvider');
    return tracker;
}

/** Watches the position while the screen is in front. It renders at every fix, so keep it out of long lists. */
export function useWhereabouts(): Whereabouts {
    const tracker = useTracker();
    const isInFront = useIsInFront();
    const isWatching = useIsForeground() && isInFront;
    useEffect(() => (isWatching ? tracker.hold() : undefined), [tracker, isWatching]);
    return useFocusedStore(tracker.store, (whereabouts) => whereabouts);
}
