import { StyleSheet, View } from 'react-native';

import ErrorText from '@components/forms/ErrorText';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import DateTimeInput, { type DateTimeInputProps } from './DateTimeInput';

import type { ReactElement } from 'react';

interface DateTimeFieldProps extends DateTimeInputProps {
    error?: string;
}

export default function DateTimeField({ error, ...input }: DateTimeFieldProps): ReactElement {
    return (
        <View style={styles.field}>
            <Text variant='caption' tone='muted'>
                {input.label}
            </Text>
            <DateTimeInput {...input} />
            <ErrorText>{error}</ErrorText>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs }
});
