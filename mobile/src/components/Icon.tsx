import { type ComponentProps, memo, type ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import Ionicons from '@expo/vector-icons/Ionicons';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, sizes } from '@util/theme';

import type { Tone } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
    /** Repeats it in one piece of text, which a list draws much sooner than as many icons. */
    times?: number;
}

const POINTS_ALONG_TEXT = /back|forward|^send|^log-out/;

/** Decoration: the control around it carries the accessible name. */
export default memo(function Icon({ name, size = sizes.icon, tone = 'text', times = 1 }: IconProps): ReactElement {
    const isMirrored = useReaderLanguage(({ direction }) => direction === 'rtl') && POINTS_ALONG_TEXT.test(name);

    return (
        <Ionicons name={name} size={size} color={palette[tone]} style={isMirrored && styles.mirrored} aria-hidden>
            {String.fromCodePoint(Number(Ionicons.glyphMap[name])).repeat(times - 1)}
        </Ionicons>
    );
});

const styles = StyleSheet.create({
    mirrored: { transform: [{ scaleX: -1 }] }
});
