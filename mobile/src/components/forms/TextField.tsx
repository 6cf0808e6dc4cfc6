import { type ReactElement, useId, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { countCharacters } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import Text from '@components/text/Text';

import { palette, space } from '@util/theme';

import ErrorText from './ErrorText';
import Input, { type InputProps } from './Input';

interface TextFieldProps extends InputProps {
    label: string;
    /** For a field whose question is already shown above it. */
    hidesLabel?: boolean;
    hint?: string;
    error?: string;
    /** Shows a counter of characters against this limit. Typing past it is allowed, so nothing is cut off. */
    limit?: number;
    /** An `IconButton` at the end of the line. */
    trailing?: ReactElement;
}

export default function TextField({
    label,
    hidesLabel,
    hint,
    error,
    limit,
    trailing,
    style,
    ...input
}: TextFieldProps): ReactElement {
    const { t } = useTranslation();
    const [isFocused, setFocused] = useState(false);
    const used = limit === undefined ? 0 : countCharacters(input.value);
    const notesId = useId();
    // Phones read the hint, and browsers the other two, which React Native's types don't list.
    const described = {
        accessibilityHint: error ?? hint,
        'aria-describedby': notesId,
        'aria-invalid': error !== undefined
    };

    return (
        <View style={styles.field}>
            {!hidesLabel && (
                <Text variant='caption' tone='muted' aria-hidden>
                    {label}
                </Text>
            )}
            <View style={[styles.line, error !== undefined && styles.refused, isFocused && styles.focused]}>
                <Input
                    aria-label={label}
                    {...described}
                    {...input}
                    onFocus={(event) => {
                        setFocused(true);
                        input.onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        input.onBlur?.(event);
                    }}
                    style={[styles.input, input.multiline && styles.multiline, style]}
                />
                {trailing}
            </View>
            <View id={notesId}>
                <ErrorText>{error}</ErrorText>
                {(hint !== undefined || limit !== undefined) && (
                    <View style={styles.foot}>
                        <Text variant='caption' tone='muted'>
                            {hint}
                        </Text>
                        {limit !== undefined && (
                            <Text variant='caption' tone={used > limit ? 'accent' : 'muted'} style={styles.counter}>
                                {t('common.counter', { used, limit })}
                            </Text>
                        )}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 2 },
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        borderBottomWidth: 1,
        borderColor: palette.text,
        marginBottom: 1
    },
    input: { flex: 1 },
    multiline: { minHeight: 88, textAlignVertical: 'top' },
    refused: { borderColor: palette.accent },
    focused: { borderBottomWidth: 2, marginBottom: 0 },
    foot: { flexDirection: 'row', justifyContent: 'space-between', gap: space.s },
    counter: { flexShrink: 0 }
});
