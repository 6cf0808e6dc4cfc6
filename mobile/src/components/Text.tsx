import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textIn } from '@util/language/directionProps';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, typeSizes, weights } from '@util/theme';
import { typeface } from '@util/typeface';

import type { Direction } from '@quietword/contract';
import type { ReactElement } from 'react';

export type Tone = 'text' | 'muted' | 'accent' | 'deepAccent' | 'white' | 'resolved' | 'waiting';

export interface TextProps extends NativeTextProps {
    variant?: keyof typeof variants;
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
                variants[variant],
                { color: palette[tone] },
                directed.style,
                centered && styles.centered,
                style
            ]}
        />
    );
}

const variants = StyleSheet.create({
    caption: { fontSize: typeSizes.caption, lineHeight: 18 },
    label: { fontSize: typeSizes.caption, lineHeight: 18, fontWeight: weights.medium },
    body: { fontSize: typeSizes.body, lineHeight: 24 },
    name: { fontSize: typeSizes.body, lineHeight: 24, fontWeight: weights.medium },
    button: { fontSize: typeSizes.button, lineHeight: 26, fontWeight: weights.medium },
    heading: { fontSize: typeSizes.heading, lineHeight: 28, fontWeight: weights.bold },
    title: { fontSize: typeSizes.title, lineHeight: 34, fontWeight: weights.bold },
    display: { fontSize: typeSizes.display, lineHeight: 40, fontWeight: weights.bold }
});

const styles = StyleSheet.create({
    text: { fontFamily: typeface, flexShrink: 1, minWidth: 0 },
    centered: { textAlign: 'center' }
});
