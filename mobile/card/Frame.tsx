import { StyleSheet, View } from 'react-native';

import Directed from '@components/layout/Directed';

import { sizes } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface FrameProps {
    children: ReactNode;
}

export default function Frame({ children }: FrameProps): ReactElement {
    return (
        <Directed>
            <View role='main' style={styles.main}>
                {children}
            </View>
        </Directed>
    );
}

const styles = StyleSheet.create({
    main: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column }
});
