import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { RippleProps } from './Ripple';
import type { ReactElement } from 'react';

export const PRESSING_KEYS = [' ', 'Enter'];

/** A browser's own click does what `Pressable` works out from touches. The page's style sheet shows the press. */
export default function Ripple({ onPress, disabled, style, ...rest }: RippleProps): ReactElement {
    const handlers = {
        onClick(click: GestureResponderEvent): void {
            click.stopPropagation();
            if (!disabled) onPress(click);
        }
    };

    return (
        <View
            {...rest}
            {...handlers}
            aria-disabled={disabled}
            tabIndex={disabled ? -1 : 0}
            style={[!disabled && styles.active, style]}
        />
    );
}

const styles = StyleSheet.create({
    active: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' } as object
});
