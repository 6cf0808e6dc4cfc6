import { StyleSheet, View } from 'react-native';

import { useSpoken } from '@hooks/useSpoken';

import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import type { ReactElement } from 'react';

interface ErrorTextProps {
    children: string | null | undefined;
}

/** A failure beside the field or button that it belongs to. Nothing when there is none. */
export default function ErrorText({ children }: ErrorTextProps): ReactElement | null {
    useSpoken(children);
    if (!children) return null;

    return (
        <View role='alert' style={styles.error}>
            <Icon name='alert-circle' size={16} tone='deepAccent' />
            <Text variant='label' tone='deepAccent'>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    error: { flexDirection: 'row', alignItems: 'center', gap: space.xs }
});
