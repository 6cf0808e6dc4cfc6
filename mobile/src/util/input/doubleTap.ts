import { DOUBLE_TAP_MS, sizes } from '../theme';

import type { GestureResponderEvent } from 'react-native';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** False for the second half of a double tap, which was aimed at whatever stood there before. */
export function takeTap(tap?: GestureResponderEvent): boolean {
    if (!tap) return true;
    const { pageX, pageY, timestamp } = tap.nativeEvent;
    const isQuick = timestamp - last.timestamp < DOUBLE_TAP_MS;
    const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < sizes.target / 2;
    if (isQuick && isNear) return false;
    last = { pageX, pageY, timestamp };
    return true;
}
