import { StyleSheet } from 'react-native';

import Icon, { type IconName } from '@components/images/Icon';
import UserText from '@components/text/UserText';

import { palette, radii, space } from '@util/theme';

import Touchable from './Touchable';

import type { ReactElement } from 'react';

interface ChipProps {
    label: string;
    onPress: () => void;
    /** A `button` acts at once. The others show `selected`. */
    role?: 'button' | 'radio' | 'checkbox';
    selected?: boolean;
    icon?: IconName;
}

export default function Chip({ label, onPress, role = 'button', selected = false, icon }: ChipProps): ReactElement {
    const shownIcon = selected && role !== 'button' ? 'checkmark' : icon;

    return (
        <Touchable
            role={role}
            onPress={onPress}
            aria-checked={role === 'button' ? undefined : selected}
            style={[styles.chip, selected && styles.selected]}
        >
            {shownIcon && <Icon name={shownIcon} size={16} />}
            <UserText inRow>{label}</UserText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        maxWidth: '100%',
        paddingHorizontal: space.m,
        paddingVertical: space.xs,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: palette.line,
        backgroundColor: palette.white
    },
    selected: { borderColor: palette.text, backgroundColor: palette.wash }
});
