import { StyleSheet, View } from 'react-native';

import UserText from '@components/text/UserText';

import { palette } from '@util/theme';

import type { Label } from '@util/map/labels';
import type { ReactElement } from 'react';

interface PinNameProps {
    name: string;
    label: Label;
}

const ALIGNMENTS = { east: 'flex-start', west: 'flex-end', south: 'center', north: 'center' } as const;

/** Its pin carries the accessible name. */
export default function PinName({ name, label: { x, y, width, side } }: PinNameProps): ReactElement {
    return (
        <View
            aria-hidden
            style={[
                styles.box,
                { width, alignItems: ALIGNMENTS[side], transform: [{ translateX: x }, { translateY: y }] }
            ]}
        >
            <UserText variant='label' numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
                {name}
            </UserText>
        </View>
    );
}

const styles = StyleSheet.create({
    // East stays east in a right-to-left layout.
    box: { position: 'absolute', direction: 'ltr', pointerEvents: 'none' },
    name: { maxWidth: '100%', paddingHorizontal: 3, borderRadius: 4, backgroundColor: `${palette.white}dd` }
});
