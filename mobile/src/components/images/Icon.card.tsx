import { iconShapes } from '@util/card/iconShapes';
import { palette, sizes } from '@util/theme';
import { scalable } from '@util/typeface';

import { mostScaleOf, useIsMirrored } from './iconLook';

import type { IconProps } from './Icon';
import type { ReactElement } from 'react';

const SIDE = 512;

/** Drawn in the page, since the icon font weighs more than all of the rest. */
export default function Icon({ name, size = sizes.icon, tone = 'text', times = 1 }: IconProps): ReactElement {
    const transform = useIsMirrored(name) ? 'scaleX(-1)' : undefined;
    const mostScale = mostScaleOf(size);
    const [width, height] = [size * times, size].map((length) => scalable(length, mostScale));
    const copies = Array.from(
        { length: times },
        (_, at) => `<g transform="translate(${at * SIDE})">${iconShapes[name]}</g>`
    );

    return (
        <svg
            aria-hidden
            viewBox={`0 0 ${SIDE * times} ${SIDE}`}
            fill='currentColor'
            style={{ width, height, transform, flexShrink: 0, color: palette[tone], pointerEvents: 'none' }}
            dangerouslySetInnerHTML={{ __html: copies.join('') }}
        />
    );
}
