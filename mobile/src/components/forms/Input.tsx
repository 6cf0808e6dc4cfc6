import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { directionOf } from '@quietword/contract';

import { inputIn } from '@util/language/directionProps';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, sizes, space, typeSizes } from '@util/theme';
import { scalable, typeface } from '@util/typeface';

import type { ReactElement, Ref } from 'react';

export interface InputProps extends TextInputProps {
    value: string;
    ref?: Ref<TextInput>;
}

/** A bare input that takes the direction of what is typed. Whatever frames it shows the focus. */
export default function Input({ value, style, ...rest }: InputProps): ReactElement {
    const layout = useReaderLanguage(({ direction }) => direction);
    // Digits and signs alone, as in coordinates, read left to right in every language.
    const directed = inputIn(directionOf(value) ?? (value === '' ? layout : 'ltr'));

    return (
        <TextInput
            {...directed.props}
            placeholderTextColor={palette.muted}
            {...rest}
            value={value}
            style={[styles.input, directed.style, style]}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: sizes.target,
        minWidth: 0,
        paddingVertical: space.s,
        paddingHorizontal: 0,
        fontFamily: typeface,
        fontSize: scalable(typeSizes.body),
        color: palette.text,
        outlineWidth: 0,
        outlineStyle: 'solid'
    }
});
