import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader, or in a browser the keyboard's focus, to a view. */
export function focusOn(view: View): void {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
