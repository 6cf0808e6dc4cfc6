import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TouchableRipple } from 'react-native-paper';

import { endsDoubleTap } from '@util/input/doubleTap';
import { sizes } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface TouchableProps extends AccessibilityProps {
    children: ReactNode;
    /** Set for an action, which may put another button in its place. */
    ignoresDoubleTap?: boolean;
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
    ignoresDoubleTap,
    disabled,
    style,
    role = 'button',
    ...rest
}: TouchableProps): ReactElement {
    // react-native-web answers the space bar for buttons only.
    const keyboard = {
        onKeyDown(event: KeyPress): void {
            if (event.key !== ' ' || role === 'button' || disabled) return;
            event.preventDefault();
            onPress();
        }
    };

    return (
        <TouchableRipple
            {...rest}
            {...keyboard}
            role={role}
            onPress={(tap) => {
                if (!ignoresDoubleTap || !endsDoubleTap(tap)) onPress();
            }}
            disabled={disabled}
            borderless
            style={[styles.target, style]}
        >
            <>{children}</>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target }
});
