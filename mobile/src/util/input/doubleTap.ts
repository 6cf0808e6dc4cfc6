import { DOUBLE_TAP_MS, sizes } from '../theme';

import type { GestureResponderEvent } from 'react-native';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** Whether this tap is the second half of a double tap. */
export function endsDoubleTap(tap?: GestureResponderEvent): boolean {
    if (!tap) return false;
    const { pageX, pageY, timestamp } = tap.nativeEvent;
    const isQuick = timestamp - last.timestamp < DOUBLE_TAP_MS;
    const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < sizes.target;
    last = { pageX, pageY, timestamp };
    return isQuick && isNear;
}
