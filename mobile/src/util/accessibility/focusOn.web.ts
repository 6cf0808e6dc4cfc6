import type { FocusNote } from './focusOn';
import type { View } from 'react-native';

export function focusOn(view: View): void {
    (view as unknown as HTMLElement).focus({ preventScroll: true });
}

const isLost = (): boolean => document.activeElement === document.body;

// A screen's code may come only after the control that opened it was hidden, and has dropped the focus.
let lastHolder: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => (lastHolder = target as HTMLElement));

export function catchFocus(view: View): void {
    if (isLost() && lastHolder?.isConnected === false) focusOn(view);
}

export function noteFocus(): FocusNote {
    const holder = lastHolder;
    return {
        hasMoved: () => !isLost() && document.activeElement !== holder,
        // The screen that holds it has to be shown first.
        giveBack: () => void requestAnimationFrame(() => isLost() && holder?.focus({ preventScroll: true }))
    };
}
