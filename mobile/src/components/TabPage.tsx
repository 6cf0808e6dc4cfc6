import { StyleSheet, View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

import type { ReactElement, ReactNode } from 'react';

interface TabPageProps {
    children: ReactNode;
}

/** A tab that was left stays in a web page, behind the open one. `inert` keeps the keyboard out of it. */
export default function TabPage({ children }: TabPageProps): ReactElement {
    const reach = { inert: !useIsFocused() };

    return (
        <View role='main' {...reach} style={[styles.page, reach.inert && styles.left]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    // A browser neither lays it out nor paints it, yet its lists keep their size and their place.
    left: { contentVisibility: 'hidden' } as object
});
