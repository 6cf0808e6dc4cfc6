import type { ScrollProps } from './useInputInView';

/** A browser keeps the focused field in view by itself. */
export function useInputInView(): ScrollProps {
    return {};
}
