import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFormats } from '@hooks/useFormats';

import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement } from 'react';

interface CountBadgeProps {
    count: number;
    style?: StyleProp<ViewStyle>;
}

const MOST_SHOWN = 999;

/** The control around it says the count to screen readers. */
export default function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
    const formats = useFormats();
    if (count === 0) return null;

    return (
        <View aria-hidden style={[styles.badge, style]}>
            <Text variant='label' tone='white' numberOfLines={1} maxFontSizeMultiplier={1}>
                {formats.number(Math.min(count, MOST_SHOWN)) + (count > MOST_SHOWN ? '+' : '')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: space.l,
        height: space.l,
        paddingHorizontal: space.xs,
        borderRadius: radii.pill,
        backgroundColor: palette.text
    }
});
