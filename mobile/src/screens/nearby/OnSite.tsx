import { draftKey, type RatingDraft } from '@quietword/client/rating/draft';
import { distanceMetres, limits, type Place } from '@quietword/contract';

import { useAccount } from '@providers/AccountProvider';
import { useWhereabouts } from '@providers/TrackerProvider';

import LocationNotice from '@components/status/LocationNotice';

import { usePresence } from '../rating/usePresence';
import HereCard from './HereCard';

import type { InRange } from '@quietword/client/location/presence';
import type { ReactElement } from 'react';

interface OnSiteProps {
    places: Place[];
}

/** What Nearby leads with: the place to rate, or what stops the app from knowing it. */
export default function OnSite({ places }: OnSiteProps): ReactElement | null {
    const { status, fixes } = useWhereabouts();
    const { drafts } = useAccount();
    const presenceAt = usePresence();
    const latest = fixes.at(-1);

    // A begun rating keeps its card while the position is merely vague, as it is indoors.
    const inSight = places
        .filter((place) => !latest || distanceMetres(latest, place) <= limits.onSiteMetres + latest.accuracy)
        .map((place) => {
            const draft = drafts.store.getState()[draftKey(place.id)] as RatingDraft | undefined;
            return { place, presence: presenceAt(place, draft?.fix ?? null) };
        });

    const [first, ...others] = inSight
        .flatMap(({ place, presence }): InRange[] => (presence.kind === 'here' ? [{ place, fix: presence.fix }] : []))
        .sort((a, b) => distanceMetres(a.fix, a.place) - distanceMetres(b.fix, b.place));
    if (first) return <HereCard inRange={[first, ...others]} />;
    if (status !== 'found') return <LocationNotice obstacle={{ kind: status }} />;

    const doubt = inSight
        .map(({ presence }) => presence.kind)
        .find((kind) => kind === 'poor_accuracy' || kind === 'mocked');
    return doubt ? <LocationNotice obstacle={{ kind: doubt }} /> : null;
}
