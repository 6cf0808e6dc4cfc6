import { type ComponentProps, memo, type ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import Ionicons from '@expo/vector-icons/Ionicons';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { MOST_FRAME_SCALE, palette, sizes } from '@util/theme';
import { scalable } from '@util/typeface';

import type { Tone } from '@components/text/Text';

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
    // The small ones stand in a line of text, and grow with it.
    const mostScale = size <= sizes.icon ? MOST_FRAME_SCALE : 1;

    return (
        <Ionicons
            name={name}
            size={scalable(size, mostScale)}
            allowFontScaling
            maxFontSizeMultiplier={mostScale}
            color={palette[tone]}
            style={isMirrored && styles.mirrored}
            aria-hidden
        >
            {String.fromCodePoint(Number(Ionicons.glyphMap[name])).repeat(times - 1)}
        </Ionicons>
    );
});

const styles = StyleSheet.create({
    mirrored: { transform: [{ scaleX: -1 }] }
});
