import { useEffect } from 'react';

import { serverNow } from '@quietword/client/api/serverClock';
import { type Presence, presenceAt } from '@quietword/client/location/presence';
import { DRAFT_PREFIX, type RatingDraft } from '@quietword/client/rating/draft';
import { type KeptFix, presenceWithDraft, withDeparture } from '@quietword/client/rating/keptFix';

import { useAccount } from '@providers/AccountProvider';
import { useWhereabouts } from '@providers/TrackerProvider';
import { useNow } from '@hooks/useNow';

import type { Place } from '@quietword/contract';

/** Follows the position, and tells for any place whether it can be rated, given the fix that its draft holds. */
export function usePresence(): (place: Place, draftFix: KeptFix | null, hasStayedOpen?: boolean) => Presence {
    const whereabouts = useWhereabouts();
    const { fixes } = whereabouts;
    const { drafts } = useAccount();
    // Fixes age and events begin while nothing else changes.
    useNow();

    // Stored, so that a restart or a vague fix later on doesn't bring back the fix of a guest who has left.
    useEffect(() => {
        for (const [key, stored] of Object.entries(drafts.store.getState())) {
            const draft = key.startsWith(DRAFT_PREFIX) ? (stored as RatingDraft | undefined) : undefined;
            const fix = draft?.fix && withDeparture(draft.fix, fixes);
            if (fix && fix !== draft.fix) drafts.save(key, { ...draft, fix }).catch(console.error);
        }
    }, [drafts, fixes]);

    return (place, draftFix, hasStayedOpen) => {
        const now = { device: Date.now(), server: serverNow() };
        const kept = draftFix && withDeparture(draftFix, fixes);
        return presenceWithDraft(presenceAt(place, whereabouts, now), kept, now.device, hasStayedOpen);
    };
}
