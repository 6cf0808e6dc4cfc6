import { StyleSheet, View } from 'react-native';

import type { ScrollerProps } from './Scroller';
import type { ReactElement } from 'react';

export default function Scroller({ children, style }: ScrollerProps): ReactElement {
    return (
        <View tabIndex={0} style={[styles.scroller, style]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 1, flexShrink: 1, overflowX: 'hidden', overflowY: 'auto' } as object
});
