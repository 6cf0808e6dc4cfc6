import { type ReactElement, useEffect } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useScreenFocus } from '@hooks/useScreenFocus';

import IconButton from '@components/controls/IconButton';

import { palette, radii, raised, sizes } from '@util/theme';

import PlaceRow, { type PlaceRowProps } from './PlaceRow';

interface PreviewCardProps extends PlaceRowProps {
    onClose: () => void;
}

const RISE = 160;

export default function PreviewCard({ onClose, ...row }: PreviewCardProps): ReactElement {
    const { t } = useTranslation();
    const drop = useSharedValue(RISE);
    const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
    const summary = useScreenFocus(true);

    useEffect(() => drop.set(withSpring(0, { duration: 350, dampingRatio: 0.75 })), [drop]);

    return (
        <Animated.View style={[styles.card, rising]}>
            <View ref={summary} role='group' aria-label={row.place.name} tabIndex={-1} style={styles.row}>
                <PlaceRow {...row} />
            </View>
            <IconButton icon='close' tone='muted' label={t('common.close')} onPress={onClose} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    card: {
        ...raised,
        flexDirection: 'row',
        alignItems: 'flex-start',
        width: '100%',
        maxWidth: sizes.listPane,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: palette.white
    },
    row: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 }
});
