import { StyleSheet, View } from 'react-native';

import type { PropsWithChildren, ReactElement } from 'react';

/** The web's stacks have no swipe, and the gesture library would add a quarter to the first download. */
export default function GestureRoot({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.root}>{children}</View>;
}

const styles = StyleSheet.create({
    root: { flex: 1 }
});
