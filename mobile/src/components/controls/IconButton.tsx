import { StyleSheet } from 'react-native';

import Icon, { type IconName } from '@components/images/Icon';

import { palette, radii } from '@util/theme';

import Touchable from './Touchable';

import type { Tone } from '@components/text/Text';
import type { ReactElement } from 'react';

interface IconButtonProps {
    icon: IconName;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    tone?: Tone;
    filled?: boolean;
    disabled?: boolean;
    /** Takes every tap of a quick run. */
    repeats?: boolean;
}

export default function IconButton({
    icon,
    label,
    onPress,
    filled,
    tone = filled ? 'accent' : 'text',
    disabled,
    repeats
}: IconButtonProps): ReactElement {
    return (
        <Touchable
            onPress={onPress}
            disabled={disabled}
            repeats={repeats}
            aria-label={label}
            style={[styles.button, filled && { backgroundColor: disabled ? palette.wash : palette[tone] }]}
        >
            <Icon name={icon} size={filled ? 20 : 24} tone={disabled ? 'muted' : filled ? 'white' : tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill }
});
