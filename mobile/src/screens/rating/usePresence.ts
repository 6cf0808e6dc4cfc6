import { serverNow } from '@quietword/client/api/serverClock';
import { type Fix, type Presence, presenceAt } from '@quietword/client/location/presence';
import { presenceWithDraft } from '@quietword/client/rating/draft';

import { useWhereabouts } from '@providers/TrackerProvider';
import { useNow } from '@hooks/useNow';

import type { Place } from '@quietword/contract';

/** Follows the position, and tells for any place whether it can be rated, given the fix that its draft holds. */
export function usePresence(): (place: Place, draftFix: Fix | null) => Presence {
    const whereabouts = useWhereabouts();
    // Fixes age and events begin while nothing else changes.
    useNow();

    return (place, draftFix) => {
        const now = { device: Date.now(), server: serverNow() };
        return presenceWithDraft(presenceAt(place, whereabouts, now), draftFix, now.device);
    };
}
