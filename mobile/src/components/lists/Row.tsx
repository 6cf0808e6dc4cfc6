import { StyleSheet, View } from 'react-native';

import Touchable from '@components/controls/Touchable';
import UserText from '@components/text/UserText';

import { palette, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface RowProps {
    title: string;
    /** A `Logo` or an `Icon`. */
    leading?: ReactNode;
    /** At the end of the title's line. */
    trailing?: ReactNode;
    /** Below the title. A row with `onPress` must hold no other control. */
    children?: ReactNode;
    onPress?: () => void;
    selected?: boolean;
}

const MARK = 3;

/** Full width and white, on the wash. */
export default function Row({ title, leading, trailing, children, onPress, selected }: RowProps): ReactElement {
    const style = [styles.row, !children && styles.single, selected && styles.selected];
    const content = (
        <>
            {leading}
            <View style={styles.body}>
                <View style={styles.head}>
                    <UserText variant='name' inRow numberOfLines={2} style={styles.title}>
                        {title}
                    </UserText>
                    {trailing}
                </View>
                {children}
            </View>
        </>
    );
    // The group's name tells a screen reader whose buttons these are.
    if (!onPress)
        return (
            <View role='group' aria-label={title} style={style}>
                {content}
            </View>
        );

    return (
        <Touchable onPress={onPress} aria-current={selected || undefined} style={style}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: space.s,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        backgroundColor: palette.white
    },
    single: { alignItems: 'center', paddingVertical: space.m },
    selected: {
        backgroundColor: palette.selected,
        paddingStart: space.m - MARK,
        borderStartWidth: MARK,
        borderColor: palette.text
    },
    body: { flex: 1, gap: 2 },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    title: { flex: 1 }
});
