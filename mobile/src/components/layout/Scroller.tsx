import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useInputInView } from '@hooks/useInputInView';

import type { ReactElement, ReactNode } from 'react';

export interface ScrollerProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** The tab stop lets a keyboard scroll a page that has no controls. */
export default function Scroller({ children, style }: ScrollerProps): ReactElement {
    const inputInView = useInputInView();

    return (
        <ScrollView
            {...inputInView}
            keyboardShouldPersistTaps='handled'
            tabIndex={0}
            style={style}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 }
});
