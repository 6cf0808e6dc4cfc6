import { photoUrl } from '../photos/url';

import type { Row } from '../database/tables';
import type { Caller } from '../http/caller';
import type { Place } from '@quietword/contract';

/** A place as one reader may see it. Search builds the public form in SQL, and a test holds the two alike. */
export function toPlace<Stored extends Row<'places'>>(
    row: Stored,
    reader: Pick<Caller, 'id' | 'role'> | null
): Place & Omit<Stored, keyof Place> {
    const isInsider = reader?.id === row.ownerId || reader?.role === 'operator';
    const ratingCount = isInsider ? row.ratingCount : row.publicRatingCount;
    return {
        ...row,
        logoUrl: photoUrl(row.logoId),
        avgScore: ratingCount ? row.scoreSum / ratingCount : null,
        ratingCount,
        recommendCount: isInsider ? row.recommendCount : undefined,
        statusReason: isInsider ? row.statusReason : undefined
    };
}
