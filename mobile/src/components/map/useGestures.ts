import { useRef } from 'react';

import type { Point } from '@util/map/projection';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

interface Grip extends Point {
    /** Between two fingers. Zero for one. */
    span: number;
}

interface GestureListeners {
    onTap: () => void;
    onMove: (pixels: Point, zoom: number) => void;
}

interface Gestures {
    handlers: GestureResponderHandlers;
    /** A mouse that drags a pin also clicks it. */
    hasJustMoved: () => boolean;
}

const TAP_SLOP = 6;
const CLICK_FOLLOWS_WITHIN_MS = 100;

function gripOf({ nativeEvent: { touches, pageX, pageY } }: GestureResponderEvent): Grip {
    const [one, other] = touches;
    if (!one || !other) return { x: pageX, y: pageY, span: 0 };
    const span = Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
    return { x: (one.pageX + other.pageX) / 2, y: (one.pageY + other.pageY) / 2, span };
}

/** Tap, drag and pinch. A drag may begin on a child, too. */
export function useGestures({ onTap, onMove }: GestureListeners): Gestures {
    const gesture = useRef({ grip: { x: 0, y: 0, span: 0 }, isTap: true, endedAt: 0 });

    function hasLeftTap(event: GestureResponderEvent): boolean {
        const { grip, isTap } = gesture.current;
        const { x, y, span } = gripOf(event);
        return !isTap || span > 0 || Math.hypot(x - grip.x, y - grip.y) >= TAP_SLOP;
    }

    return {
        hasJustMoved: () => Date.now() - gesture.current.endedAt < CLICK_FOLLOWS_WITHIN_MS,
        handlers: {
            onStartShouldSetResponderCapture(event) {
                gesture.current = { grip: gripOf(event), isTap: true, endedAt: 0 };
                return false;
            },
            onStartShouldSetResponder: () => true,
            onMoveShouldSetResponder: hasLeftTap,
            onResponderStart: (event) => void (gesture.current.grip = gripOf(event)),
            onResponderMove(event) {
                if (!hasLeftTap(event)) return;
                const [from, to] = [gesture.current.grip, gripOf(event)];
                gesture.current = { grip: to, isTap: false, endedAt: 0 };
                // A finger that leaves moves nothing.
                if (from.span > 0 !== to.span > 0) return;
                onMove({ x: to.x - from.x, y: to.y - from.y }, from.span > 0 ? to.span / from.span : 1);
            },
            onResponderRelease() {
                if (gesture.current.isTap) onTap();
                else gesture.current.endedAt = Date.now();
            }
        }
    };
}
