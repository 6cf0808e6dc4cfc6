import { StyleSheet } from 'react-native';

import { Snackbar } from 'react-native-paper';

import { useSpoken } from '@hooks/useSpoken';

import Text from '@components/text/Text';

import { radii, sizes } from '@util/theme';
import { useToast } from '@util/toast';

import type { ReactElement } from 'react';

const SHOWN_MS = 4000;

export default function Toast(): ReactElement | null {
    const text = useToast((toast) => toast.text);
    useSpoken(text);
    if (text === null) return null;

    return (
        <Snackbar
            key={text}
            visible
            duration={SHOWN_MS}
            onDismiss={() => useToast.setState({ text: null })}
            wrapperStyle={styles.aboveTabBar}
            style={styles.toast}
        >
            <Text role='alert' tone='white'>
                {text}
            </Text>
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    aboveTabBar: { bottom: 70, alignItems: 'center', pointerEvents: 'none' },
    toast: { maxWidth: sizes.listPane, width: '92%', borderRadius: radii.button }
});
