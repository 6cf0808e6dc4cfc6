import { DOUBLE_TAP_MS, sizes } from '../theme';

import type { GestureResponderEvent } from 'react-native';

/** Covers the tapped spot for a moment, so that a second tap reaches nothing: no button, field or backdrop. */
export function takeTap(tap?: GestureResponderEvent): boolean {
    const click: unknown = tap?.nativeEvent;
    // A key or a screen reader makes a click with no count.
    if (!(click instanceof MouseEvent) || click.detail === 0) return true;
    // A mouse's double click can be slower than the cover lasts. A finger's second tap is meant, by then.
    if (click.detail === 2 && (click as PointerEvent).pointerType !== 'touch') return false;

    const cover = document.createElement('div');
    const [left, top] = [click.clientX, click.clientY].map((centre) => centre - sizes.target / 2);
    cover.style.cssText = `position:fixed;z-index:99999;left:${left}px;top:${top}px;width:${sizes.target}px;height:${sizes.target}px;cursor:pointer;touch-action:manipulation`;
    // The focus stays where the first tap put it.
    cover.onmousedown = (event) => event.preventDefault();
    document.body.append(cover);
    setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
    return true;
}
