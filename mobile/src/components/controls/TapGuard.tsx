import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAfter } from '@hooks/useAfter';

import { DOUBLE_TAP_MS } from '@util/theme';

import type { ReactElement } from 'react';

/** Ignores taps for a moment after it appears, since those were aimed at what stood here before. */
export default function TapGuard({ style, ...view }: ViewProps): ReactElement {
    const takesTaps = useAfter(DOUBLE_TAP_MS);
    return <View {...view} style={[style, !takesTaps && styles.deaf]} />;
}

const styles = StyleSheet.create({
    deaf: { pointerEvents: 'box-only' }
});
