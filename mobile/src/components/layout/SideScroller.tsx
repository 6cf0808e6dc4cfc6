import { ScrollView, StyleSheet } from 'react-native';

import type { ReactElement, ReactNode } from 'react';

export interface SideScrollerProps {
    children: ReactNode;
}

/** One line that scrolls sideways. */
export default function SideScroller({ children }: SideScrollerProps): ReactElement {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps='handled'
            style={styles.scroller}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 }
});
