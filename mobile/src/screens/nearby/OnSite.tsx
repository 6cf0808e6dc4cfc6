import { distanceMetres, limits, type Place } from '@quietword/contract';

import { useLocation } from '@providers/LocationProvider';

import LocationNotice from '@components/LocationNotice';

import { nearestFirst } from '@util/places/nearby';

import { usePresence } from '../rating/usePresence';
import HereCard, { type InRange } from './HereCard';

import type { ReactElement } from 'react';

interface OnSiteProps {
    places: Place[];
}

/** What Nearby leads with: the place to rate, or what stops the app from knowing it. */
export default function OnSite({ places }: OnSiteProps): ReactElement | null {
    const { status, fix } = useLocation();
    const presenceAt = usePresence();

    const [first, ...others] = (fix ? nearestFirst(places, fix) : []).flatMap((place): InRange[] => {
        const presence = presenceAt(place);
        return presence.kind === 'here' ? [{ place, fix: presence.fix }] : [];
    });
    if (first) return <HereCard inRange={[first, ...others]} />;
    if (status !== 'found') return <LocationNotice obstacle={{ kind: status }} />;

    const doubt = places
        .filter((place) => fix && distanceMetres(fix, place) <= limits.onSiteMetres + fix.accuracy)
        .map((place) => presenceAt(place))
        .find(({ kind }) => kind === 'poor_accuracy' || kind === 'mocked');
    return doubt && doubt.kind !== 'here' ? <LocationNotice obstacle={doubt} /> : null;
}
