import { StyleSheet, View } from 'react-native';

import type { PictureProps } from './Picture';
import type { ReactElement } from 'react';

/** A plain element, since the card page has to show it before any script runs. */
export default function Picture({ uri, label = '', fit = 'cover', style }: PictureProps): ReactElement {
    return (
        <View style={[styles.frame, style]}>
            {uri && <img src={uri} alt={label} style={{ ...FILLS, objectFit: fit }} />}
        </View>
    );
}

const FILLS = { position: 'absolute', width: '100%', height: '100%' } as const;

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' }
});
