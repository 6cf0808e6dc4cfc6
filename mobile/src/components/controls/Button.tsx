import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import Icon, { type IconName } from '@components/images/Icon';
import Spinner from '@components/status/Spinner';
import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import Touchable from './Touchable';

import type { ReactElement } from 'react';

interface ButtonProps {
    label: string;
    onPress: () => void;
    /** One `filled` button per screen; `outlined` for the others; `plain` for links. */
    kind?: keyof typeof kinds;
    icon?: IconName;
    isBusy?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Paper's own button cuts its label at one line, which long languages and large text don't fit. */
export default function Button({
    label,
    onPress,
    kind = 'filled',
    icon,
    isBusy,
    disabled,
    style
}: ButtonProps): ReactElement {
    const tone = disabled ? 'muted' : kind === 'filled' ? 'white' : 'text';

    return (
        <Touchable
            onPress={onPress}
            disabled={disabled}
            aria-label={label}
            aria-busy={isBusy}
            style={[styles.button, kinds[kind], disabled && kind !== 'plain' && styles.disabled, style]}
        >
            {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
            <Text
                variant={kind === 'filled' ? 'button' : 'name'}
                tone={tone}
                centered
                style={kind === 'plain' && !icon && styles.link}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const kinds = StyleSheet.create({
    filled: { backgroundColor: palette.accent, paddingVertical: space.s },
    outlined: { backgroundColor: palette.white, borderWidth: 1, borderColor: palette.muted },
    plain: { paddingHorizontal: space.s }
});

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.s,
        maxWidth: '100%',
        paddingHorizontal: space.l,
        paddingVertical: space.xs,
        borderRadius: radii.button
    },
    link: { textDecorationLine: 'underline' },
    disabled: { backgroundColor: palette.wash, borderColor: palette.wash }
});
