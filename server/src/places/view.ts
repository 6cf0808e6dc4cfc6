import { limits, type Place } from '@quietword/contract';

import { photoUrl } from '../photos/url';

import type { Row } from '../database/tables';
import type { Caller } from '../http/caller';

/** A place as one reader may see it. Search builds the public form in SQL, and a test holds the two alike. */
export function toPlace<Stored extends Row<'places'>>(row: Stored, reader: Caller): Place & Omit<Stored, keyof Place> {
    const isInsider = reader.id === row.ownerId || reader.role === 'operator';
    const showsFigures = isInsider || row.ratingCount >= limits.ratingsBeforePublic;
    return {
        ...row,
        logoUrl: photoUrl(row.logoId),
        avgScore: showsFigures && row.ratingCount > 0 ? row.scoreSum / row.ratingCount : null,
        ratingCount: showsFigures ? row.ratingCount : null,
        recommendCount: isInsider ? row.recommendCount : undefined,
        statusReason: isInsider ? row.statusReason : undefined
    };
}
