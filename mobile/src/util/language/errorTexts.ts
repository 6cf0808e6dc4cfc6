import { ApiError } from '@quietword/client/api/ApiError';

import { i18n } from './readerLanguage';

import type { FieldProblem } from '@quietword/contract';

export function problemText({ reason, limit }: FieldProblem): string {
    // "At least 1 character" is how a schema says that a field is required.
    if (reason === 'too_short' && limit === 1) return i18n.t('common.problems.required');
    return i18n.t(`common.problems.${reason}`, { limit });
}

/** Any failure, in the reader's words. */
export function errorText(error: unknown): string {
    if (!(error instanceof ApiError)) return i18n.t('common.errors.device');
    const [problem] = error.problems;
    return error.code === 'invalid' && problem ? problemText(problem) : i18n.t(`common.errors.${error.code}`);
}
