import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something that no control on screen tells it. */
export function announce(text: string): void {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
