import { useState } from 'react';

import { ApiError } from '@quietword/client/api/ApiError';

import { changesFrom } from '@util/typed/changes';

import type { Action } from './useAction';

/**
 * The action of a form, without the errors of fields that have been changed since it was refused. `alsoCorrectedBy`
 * names, for an error's field, the other fields that can set it right.
 */
export function useCorrections<Input, Fields extends object>(
    action: Action<Input>,
    fields: Fields,
    alsoCorrectedBy: Record<string, (keyof Fields)[] | undefined> = {}
): Action<Input> {
    const [refused, setRefused] = useState({ error: action.error, fields });
    if (refused.error !== action.error) setRefused({ error: action.error, fields });

    const changes = changesFrom(refused.fields, fields);
    const isCorrected = (field: string): boolean =>
        [field, ...(alsoCorrectedBy[field] ?? [])].some((name) => name in changes);
    const problems = action.error instanceof ApiError ? action.error.problems : [];
    const isSettled = problems.length > 0 && problems.every(({ field }) => isCorrected(field));
    const fieldError = (field: string): string | undefined =>
        isCorrected(field) ? undefined : action.fieldError(field);

    return {
        ...action,
        ...(isSettled && { error: null, errorText: null }),
        fieldError,
        field: (field) => ({ ...action.field(field), error: fieldError(field) })
    };
}
