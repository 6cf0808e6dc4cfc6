import { useRef } from 'react';

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@util/api/ApiError';
import { errorText, problemText } from '@util/language/errorTexts';
import { showToast } from '@util/toast';

import { refreshReads } from './useRead';

import type { RouteName } from '@quietword/contract';

interface ActionOptions {
    /** The reads that the action outdates. */
    refreshes?: RouteName[];
    /** The fields that show their own errors. A prefix such as `questions` covers `questions.2.text`. */
    fields?: string[];
    /** For a button with no room for an error beside it. */
    toastsErrors?: boolean;
}

export interface Action<Input> {
    /** Ignored while it is already running. */
    run: (input: Input) => void;
    isBusy: boolean;
    error: unknown;
    /** The last failure in words, unless a field shows it. */
    errorText: string | null;
    fieldError: (field: string) => string | undefined;
    reset: () => void;
}

/** Something that the user does and that can fail. Throw an `ApiError` with problems to blame a field. */
export function useAction<Input = void>(
    perform: (input: Input) => Promise<unknown>,
    { refreshes = [], fields = [], toastsErrors = false }: ActionOptions = {}
): Action<Input> {
    const reads = useQueryClient();
    // A second tap can come before the next render.
    const isRunning = useRef(false);
    const { mutate, isPending, error, reset } = useMutation({
        mutationFn: perform,
        onError(failure) {
            if (!(failure instanceof ApiError)) console.error(failure);
            if (toastsErrors) showToast(errorText(failure));
        },
        onSettled() {
            isRunning.current = false;
            void refreshReads(reads, refreshes);
        }
    });
    const problems = error instanceof ApiError ? error.problems : [];
    const isBesideField = problems.some(({ field }) => fields.includes(field.split('.')[0] ?? field));

    return {
        run(input) {
            if (isRunning.current) return;
            isRunning.current = true;
            mutate(input);
        },
        isBusy: isPending,
        error,
        errorText: error && !isBesideField ? errorText(error) : null,
        fieldError(field) {
            const problem = problems.find((candidate) => candidate.field === field);
            return problem && problemText(problem);
        },
        reset
    };
}
