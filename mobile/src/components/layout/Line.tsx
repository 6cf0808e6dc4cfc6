import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@util/theme';

import type { ReactElement } from 'react';

/** Things side by side, such as tags or buttons, that wrap when they don't fit. */
export default function Line({ style, ...rest }: ViewProps): ReactElement {
    return <View {...rest} style={[styles.line, style]} />;
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: space.s,
        rowGap: space.xs
    }
});
