import { type Coordinates, durations, isAccurate } from '@quietword/contract';

import { contradicts, type Fix, isYoungerThan, type Presence } from '../location/presence';

/** The fix that a draft holds. */
export interface KeptFix extends Fix {
    /** The place's pin. Drafts of earlier releases lack it. */
    site?: Coordinates;
    /** When a good fix first showed the guest to be elsewhere. */
    leftAt?: number;
}

export function keepFix(fix: KeptFix, { lat, lng }: Coordinates): KeptFix {
    return { ...fix, site: { lat, lng } };
}

/** The same object, unless one of these fixes is the first to show that the guest has left. */
export function withDeparture(kept: KeptFix, fixes: Fix[]): KeptFix {
    if (kept.leftAt !== undefined) return kept;
    const away = fixes.find(
        (fix) => fix.takenAt >= kept.takenAt && isAccurate(fix.accuracy) && contradicts(fix, kept.site ?? kept)
    );
    return away ? { ...kept, leftAt: away.takenAt } : kept;
}

/**
 * A draft's own fix stands in for a missing or poor one for a while, so that a slow typist indoors can still send.
 * Once the guest has left, it serves only a flow that has stayed open, and not for long.
 */
export function presenceWithDraft(
    presence: Presence,
    kept: KeptFix | null,
    deviceNow: number,
    hasStayedOpen = false
): Presence {
    if (presence.kind === 'here' || presence.kind === 'upcoming' || presence.kind === 'ended') return presence;
    if (!kept || !isYoungerThan(kept, durations.draftFixMs, deviceNow)) return presence;
    const serves = kept.leftAt === undefined || (hasStayedOpen && deviceNow - kept.leftAt <= durations.freshFixMs);
    return serves ? { kind: 'here', fix: kept } : presence;
}
