import { useCallback, useRef, useState } from 'react';

import { ApiError } from '@quietword/client/api/ApiError';

import { errorText, problemText } from '@util/language/errorTexts';
import { showToast } from '@util/toast';

import { useRefresh } from './useApi';

import type { FieldProblem, RouteName } from '@quietword/contract';

interface ActionOptions {
    /** The queries that the action outdates. */
    refreshes?: RouteName[];
    /** The fields that show their own errors, in the form's order. A prefix such as `questions` covers `questions.2.text`. */
    fields?: string[];
    /** For a button with no room for an error beside it. */
    toastsErrors?: boolean;
}

interface Focusable {
    focus: () => void;
}

export interface Action<Input> {
    /** Ignored while it is already running. */
    run: (input: Input) => void;
    isBusy: boolean;
    error: unknown;
    /** The last failure in words, unless a field shows it. */
    errorText: string | null;
    fieldError: (field: string) => string | undefined;
    /** An input's props: its error, and a ref by which a refusal leads to the first bad field, also out of view. */
    field: (field: string) => { error: string | undefined; ref: (input: Focusable | null) => void };
    focus: (field: string) => void;
    reset: () => void;
}

function problemsOf(error: unknown): FieldProblem[] {
    return error instanceof ApiError ? error.problems : [];
}

/** Something that the user does and that can fail. Throw an `ApiError` with problems to blame a field. */
export function useAction<Input = void>(
    perform: (input: Input) => Promise<unknown>,
    { refreshes = [], fields = [], toastsErrors = false }: ActionOptions = {}
): Action<Input> {
    const refresh = useRefresh();
    // A second tap can come before the next render.
    const isRunning = useRef(false);
    const [inputs] = useState(() => new Map<string, Focusable | null>());
    const rankOf = ({ field }: FieldProblem): number => fields.indexOf(field.split('.')[0] ?? field);
    const focus = (field: string): void => inputs.get(field)?.focus();
    const [isBusy, setBusy] = useState(false);
    const [error, setError] = useState<unknown>(null);
    const reset = useCallback(() => setError(null), []);
    const problems = problemsOf(error);
    const isBesideField = problems.some((problem) => rankOf(problem) >= 0);

    function fieldError(field: string): string | undefined {
        const problem = problems.find((candidate) => candidate.field === field);
        return problem && problemText(problem);
    }

    function fail(failure: unknown): void {
        if (!(failure instanceof ApiError)) console.error(failure);
        if (toastsErrors) showToast(errorText(failure));
        const [first] = problemsOf(failure)
            .filter(({ field }) => inputs.get(field))
            .sort((a, b) => rankOf(a) - rankOf(b));
        if (first) focus(first.field);
        setError(failure);
    }

    async function run(input: Input): Promise<void> {
        if (isRunning.current) return;
        isRunning.current = true;
        setBusy(true);
        reset();
        try {
            await perform(input);
        } catch (failure) {
            fail(failure);
        }
        isRunning.current = false;
        setBusy(false);
        await refresh(refreshes);
    }

    return {
        run: (input) => void run(input),
        isBusy,
        error,
        errorText: error && !isBesideField ? errorText(error) : null,
        fieldError,
        field: (field) => ({ error: fieldError(field), ref: (input) => void inputs.set(field, input) }),
        focus,
        reset
    };
}
