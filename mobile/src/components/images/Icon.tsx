import { type ComponentProps, memo, type ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import Ionicons from '@expo/vector-icons/Ionicons';

import { palette, sizes } from '@util/theme';
import { scalable } from '@util/typeface';

import { mostScaleOf, useIsMirrored } from './iconLook';

import type { Tone } from '@components/text/Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
    /** Repeats it in one piece of text, which a list draws much sooner than as many icons. */
    times?: number;
}

/** Decoration: the control around it carries the accessible name. */
export default memo(function Icon({ name, size = sizes.icon, tone = 'text', times = 1 }: IconProps): ReactElement {
    const isMirrored = useIsMirrored(name);
    const mostScale = mostScaleOf(size);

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
