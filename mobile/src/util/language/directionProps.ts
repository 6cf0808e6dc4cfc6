import type { Direction } from '@quietword/contract';
import type { TextStyle, ViewStyle } from 'react-native';

export interface Directed<Style> {
    props: object;
    style: Style;
}

/** Lays out a tree in a direction. Unlike `I18nManager`, this needs no restart. */
export function layoutIn(direction: Direction, _locale: string): Directed<ViewStyle> {
    return { props: {}, style: { direction } };
}

/** Orders a text by `own` and aligns it to where `aligned` starts. Phones swap left and right in a mirrored layout. */
export function textIn(own: Direction, aligned: Direction, layout: Direction, language?: string): Directed<TextStyle> {
    return {
        props: { accessibilityLanguage: language },
        style: { writingDirection: own, textAlign: aligned === layout ? 'left' : 'right' }
    };
}

/** An input aligns itself by what is typed into it. */
export function inputIn(own: Direction): Directed<TextStyle> {
    return { props: {}, style: { writingDirection: own, textAlign: 'auto' } };
}

/** A phone has no page to label. */
export function labelPage(_direction: Direction, _locale: string): void {}
