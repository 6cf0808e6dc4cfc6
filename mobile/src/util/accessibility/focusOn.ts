import { AccessibilityInfo, type View } from 'react-native';

export interface FocusNote {
    hasMoved: () => boolean;
    /** Returns the focus to where it was, if nothing has it now. */
    giveBack: () => void;
}

/** Moves the screen reader, or in a browser the keyboard's focus, to a view. */
export function focusOn(view: View): void {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Takes the focus if the control that had it is gone. A phone's screen reader moves on by itself. */
export function catchFocus(_view: View): void {}

/** Notes what has the focus. A phone's screen reader can't be asked, and finds its own way back. */
export function noteFocus(): FocusNote {
    return { hasMoved: () => false, giveBack: () => undefined };
}
