import { StyleSheet, View } from 'react-native';

import type { SideScrollerProps } from './SideScroller';
import type { ReactElement } from 'react';

export default function SideScroller({ children }: SideScrollerProps): ReactElement {
    return <View style={styles.scroller}>{children}</View>;
}

const styles = StyleSheet.create({
    scroller: { flexDirection: 'row', overflowX: 'auto', overflowY: 'hidden', scrollbarWidth: 'thin' } as object
});
