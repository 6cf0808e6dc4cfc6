import { TouchableRipple } from 'react-native-paper';

import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';

export interface RippleProps extends AccessibilityProps {
    children: ReactNode;
    onPress: (tap: GestureResponderEvent) => void;
    disabled?: boolean;
    style: StyleProp<ViewStyle>;
}

/** Those that it leaves unanswered on anything but a button. */
export const PRESSING_KEYS = [' '];

/** Shows a press. Screens use `Touchable`. */
export default function Ripple({ children, ...rest }: RippleProps): ReactElement {
    return (
        <TouchableRipple {...rest} borderless>
            <>{children}</>
        </TouchableRipple>
    );
}
