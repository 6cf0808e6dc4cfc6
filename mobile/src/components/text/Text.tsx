import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { textIn } from '@util/language/directionProps';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, typeSizes, weights } from '@util/theme';
import { scalable, typeface } from '@util/typeface';

import type { Direction } from '@quietword/contract';
import type { ReactElement } from 'react';

export type Tone = 'text' | 'muted' | 'accent' | 'deepAccent' | 'white' | 'resolved' | 'waiting';

type Variant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
    variant?: Variant;
    tone?: Tone;
    centered?: boolean;
    /** For `UserText`. The app's own words follow the layout. */
    script?: { own: Direction; aligned: Direction; language?: string };
}

/** The app's own words. What people wrote goes in `UserText`. */
export default function Text({
    variant = 'body',
    tone = 'text',
    centered,
    script,
    style,
    ...rest
}: TextProps): ReactElement {
    const layout = useReaderLanguage(({ direction }) => direction);
    const directed = textIn(script?.own ?? layout, script?.aligned ?? layout, layout, script?.language);

    return (
        <NativeText
            {...directed.props}
            {...rest}
            style={[
                styles.text,
                rest.maxFontSizeMultiplier ? styleOf(variant, rest.maxFontSizeMultiplier) : variants[variant],
                { color: palette[tone] },
                directed.style,
                centered && styles.centered,
                style
            ]}
        />
    );
}

/** Size, line height and weight. */
const VARIANTS = {
    caption: [typeSizes.caption, 18, weights.regular],
    label: [typeSizes.caption, 18, weights.medium],
    body: [typeSizes.body, 24, weights.regular],
    name: [typeSizes.body, 24, weights.medium],
    button: [typeSizes.button, 26, weights.medium],
    heading: [typeSizes.heading, 28, weights.bold],
    title: [typeSizes.title, 34, weights.bold],
    display: [typeSizes.display, 40, weights.bold]
} as const;

function styleOf(variant: Variant, mostScale?: number | null): TextStyle {
    const [size, lineHeight, fontWeight] = VARIANTS[variant];
    return { fontSize: scalable(size, mostScale), lineHeight: scalable(lineHeight, mostScale), fontWeight };
}

const variants = StyleSheet.create(
    Object.fromEntries((Object.keys(VARIANTS) as Variant[]).map((variant) => [variant, styleOf(variant)]))
);

const styles = StyleSheet.create({
    text: { fontFamily: typeface, flexShrink: 1, minWidth: 0 },
    centered: { textAlign: 'center' }
});
