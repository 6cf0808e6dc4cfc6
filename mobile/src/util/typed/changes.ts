import { ApiError } from '@quietword/client/api/ApiError';
import { type FieldProblem, problemOf } from '@quietword/contract';

import type { ZodType } from 'zod';

/** The fields of `after` that differ from `before`. */
export function changesFrom<Fields extends object>(before: Partial<Fields>, after: Fields): Partial<Fields> {
    const changed = Object.entries(after).filter(
        ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Fields])
    );
    return Object.fromEntries(changed) as Partial<Fields>;
}

/** Throws a form's own problems together with the schema's, so that every bad field shows at once. */
export function assertFormValid(schema: ZodType, body: unknown, own: (FieldProblem | null)[]): void {
    const problems = [
        ...own.filter((problem) => problem !== null),
        ...(schema.safeParse(body).error?.issues.map(problemOf) ?? [])
    ];
    if (problems.length > 0) throw new ApiError('invalid', problems);
}
