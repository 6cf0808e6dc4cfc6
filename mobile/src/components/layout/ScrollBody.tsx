import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '@util/theme';

import Scroller from './Scroller';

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
    return (
        <Scroller style={rows && styles.wash}>
            <View style={[rows ? styles.rows : styles.column, wide && styles.wide]}>{children}</View>
        </Scroller>
    );
}

const styles = StyleSheet.create({
    wash: { backgroundColor: palette.wash },
    column: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column, padding: space.m, gap: space.l },
    wide: { maxWidth: sizes.wideColumn },
    rows: { flexGrow: 1, gap: sizes.rowGap, paddingVertical: sizes.rowGap }
});
