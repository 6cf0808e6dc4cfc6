import { ScrollView, StyleSheet, View } from 'react-native';

import { useInputInView } from '@hooks/useInputInView';

import { palette, sizes, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface ScrollBodyProps {
    children: ReactNode;
    /** For a few `Row`s on the wash, in place of a padded form. */
    rows?: boolean;
    /** For charts, which gain from more room than text does. */
    wide?: boolean;
}

/** A screen's scrolling content, in a column that stays readable in a wide window. */
export default function ScrollBody({ children, rows, wide }: ScrollBodyProps): ReactElement {
    const inputInView = useInputInView();

    return (
        // The tab stop lets a keyboard scroll a page that has no controls.
        <ScrollView
            {...inputInView}
            keyboardShouldPersistTaps='handled'
            tabIndex={0}
            style={rows && styles.wash}
            contentContainerStyle={styles.content}
        >
            <View style={[rows ? styles.rows : styles.column, wide && styles.wide]}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    wash: { backgroundColor: palette.wash },
    content: { flexGrow: 1 },
    column: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column, padding: space.m, gap: space.l },
    wide: { maxWidth: sizes.wideColumn },
    rows: { flexGrow: 1, gap: sizes.rowGap, paddingVertical: sizes.rowGap }
});
