import { Pressable, type PressableStateCallbackType, StyleSheet } from 'react-native';

import type { RippleProps } from './Ripple';
import type { ReactElement } from 'react';

export const PRESSING_KEYS = [' '];

type PressState = PressableStateCallbackType & { hovered?: boolean };

/** Paper's would bring the names of 7,000 icons into the first download. */
export default function Ripple({ style, ...rest }: RippleProps): ReactElement {
    return (
        <Pressable
            {...rest}
            style={({ pressed, hovered }: PressState) => [style, hovered && styles.hovered, pressed && styles.pressed]}
        />
    );
}

// A shade over the control's own ground.
const styles = StyleSheet.create({
    hovered: { boxShadow: 'inset 0 0 0 999px rgba(20, 20, 20, 0.04)' },
    pressed: { boxShadow: 'inset 0 0 0 999px rgba(20, 20, 20, 0.12)' }
});
