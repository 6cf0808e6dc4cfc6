import type { Directed } from './directionProps';
import type { Direction } from '@quietword/contract';
import type { TextStyle, ViewStyle } from 'react-native';

export function layoutIn(direction: Direction, locale: string): Directed<ViewStyle> {
    return { props: { dir: direction, lang: locale }, style: {} };
}

export function textIn(own: Direction, aligned: Direction, _layout: Direction, language?: string): Directed<TextStyle> {
    return { props: { dir: own, lang: language }, style: { textAlign: aligned === 'rtl' ? 'right' : 'left' } };
}

export function inputIn(own: Direction): Directed<TextStyle> {
    return { props: { dir: own }, style: {} };
}

export function labelPage(direction: Direction, locale: string): void {
    Object.assign(document.documentElement, { dir: direction, lang: locale });
}
