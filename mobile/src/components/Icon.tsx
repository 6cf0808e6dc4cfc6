import { StyleSheet } from 'react-native';

import Ionicons from '@expo/vector-icons/Ionicons';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, sizes } from '@util/theme';

import type { Tone } from './Text';
import type { ComponentProps, ReactElement } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
}

const POINTS_ALONG_TEXT = /back|forward|^send|^log-out/;

/** Decoration: the control around it carries the accessible name. */
export default function Icon({ name, size = sizes.icon, tone = 'text' }: IconProps): ReactElement {
    const isMirrored = useReaderLanguage(({ direction }) => direction === 'rtl') && POINTS_ALONG_TEXT.test(name);

    return <Ionicons name={name} size={size} color={palette[tone]} style={isMirrored && styles.mirrored} aria-hidden />;
}

const styles = StyleSheet.create({
    mirrored: { transform: [{ scaleX: -1 }] }
});
