import { StyleSheet, View } from 'react-native';

import { layoutIn } from '@util/language/directionProps';
import { useReaderLanguage } from '@util/language/readerLanguage';

import type { ReactElement, ReactNode } from 'react';

interface DirectedProps {
    children: ReactNode;
}

/** Mirrors everything inside it for Arabic and Hebrew. Each native window, such as a modal, needs its own. */
export default function Directed({ children }: DirectedProps): ReactElement {
    const { direction, locale } = useReaderLanguage();
    const directed = layoutIn(direction, locale);

    return (
        <View {...directed.props} style={[styles.window, directed.style]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1 }
});
