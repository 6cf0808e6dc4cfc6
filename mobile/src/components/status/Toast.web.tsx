import { type ReactElement, useEffect } from 'react';

import { StyleSheet, View } from 'react-native';

import Text from '@components/text/Text';

import { palette, radii, sizes, space } from '@util/theme';
import { useToast } from '@util/toast';

const SHOWN_MS = 4000;

/** Paper's would bring the names of 7,000 icons into the first download. */
export default function Toast(): ReactElement | null {
    const text = useToast((toast) => toast.text);

    useEffect(() => {
        const timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [text]);
    if (text === null) return null;

    return (
        <View style={styles.toast}>
            <Text role='alert' tone='white'>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        bottom: 80,
        alignSelf: 'center',
        width: '92%',
        maxWidth: sizes.listPane,
        padding: space.m,
        borderRadius: radii.button,
        backgroundColor: palette.text,
        pointerEvents: 'none'
    }
});
