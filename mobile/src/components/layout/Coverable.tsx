import { StyleSheet, View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

import type { ReactElement, ReactNode } from 'react';

interface CoverableProps {
    role?: 'main';
    children: ReactNode;
}

/** A tab or screen that was left stays in a web page, behind the open one. `inert` keeps the keyboard out of it. */
export default function Coverable({ role, children }: CoverableProps): ReactElement {
    const reach = { inert: !useIsFocused() };

    return (
        <View role={role} {...reach} style={[styles.page, reach.inert && styles.covered]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    // A browser neither lays it out nor paints it, yet its lists keep their size and their place.
    covered: { contentVisibility: 'hidden' } as object
});
