import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { Badge } from 'react-native-paper';

import { useFormats } from '@hooks/useFormats';

import { typeSizes, weights } from '@util/theme';

import type { ReactElement } from 'react';

interface CountBadgeProps {
    count: number;
    style?: StyleProp<TextStyle>;
}

const MOST_SHOWN = 99;

/** The control around it says the count to screen readers. */
export default function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
    const formats = useFormats();
    if (count === 0) return null;

    return (
        <Badge aria-hidden size={20} style={[styles.badge, style]}>
            {formats.number(Math.min(count, MOST_SHOWN)) + (count > MOST_SHOWN ? '+' : '')}
        </Badge>
    );
}

const styles = StyleSheet.create({
    badge: { alignSelf: 'center', fontSize: typeSizes.caption, fontWeight: weights.bold }
});
