import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { takeTap } from '@util/input/doubleTap';
import { sizes } from '@util/theme';

import Ripple, { PRESSING_KEYS } from './Ripple';

import type { ReactElement, ReactNode } from 'react';

interface TouchableProps extends AccessibilityProps {
    children: ReactNode;
    /** Takes every tap, as a stepper should. Otherwise a double tap counts once. */
    repeats?: boolean;
    onPress: () => void;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

interface KeyPress {
    key: string;
    preventDefault(): void;
}

/** Anything that can be tapped: thumb-sized, and it shows the press. */
export default function Touchable({
    children,
    onPress,
    repeats,
    disabled,
    style,
    role = 'button',
    ...rest
}: TouchableProps): ReactElement {
    // Only a button answers these keys by itself.
    const keyboard = {
        onKeyDown(event: KeyPress): void {
            if (!PRESSING_KEYS.includes(event.key) || role === 'button' || disabled) return;
            event.preventDefault();
            onPress();
        }
    };

    return (
        <Ripple
            {...rest}
            {...keyboard}
            role={role}
            onPress={(tap) => {
                if (repeats || takeTap(tap)) onPress();
            }}
            disabled={disabled}
            style={[styles.target, style]}
        >
            {children}
        </Ripple>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target }
});
