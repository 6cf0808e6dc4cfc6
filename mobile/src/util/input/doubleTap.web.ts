import type { GestureResponderEvent } from 'react-native';

/** A browser counts the clicks itself, at the speed that the user has set. */
export function endsDoubleTap(tap?: GestureResponderEvent): boolean {
    return tap?.nativeEvent instanceof MouseEvent && tap.nativeEvent.detail === 2;
}
