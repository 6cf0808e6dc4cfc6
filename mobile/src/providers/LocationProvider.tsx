import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useIsForeground } from '@hooks/useIsForeground';
import { useRead } from '@hooks/useRead';

import { sensor } from '@util/location/sensor';
import { createTracker, sensorAt, type Tracker } from '@util/location/tracker';

import type { Fix, Whereabouts } from '@util/location/presence';

interface LocationProviderProps {
    children: ReactNode;
}

type Location = Whereabouts & Pick<Tracker, 'request' | 'locate' | 'setSensor'> & { fix: Fix | null };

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

/** With `watches`, follows the position while the screen is in front. Only `request` and `locate` ever prompt. */
export function useLocation({ watches = false } = {}): Location {
    const tracker = useContext(TrackerContext);
    if (!tracker) throw new Error('There is no LocationProvider');

    const isFocused = useIsFocused();
    const isWatching = useIsForeground() && isFocused && watches;
    useEffect(() => (isWatching ? tracker.hold() : undefined), [tracker, isWatching]);

    const whereabouts = useStore(tracker.store);
    const { request, locate, setSensor } = tracker;
    return { ...whereabouts, fix: whereabouts.fixes.at(-1) ?? null, request, locate, setSensor };
}
