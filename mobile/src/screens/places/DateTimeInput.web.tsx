import { palette, sizes, typeSizes } from '@util/theme';
import { scalable, typeface } from '@util/typeface';

import type { DateTimeInputProps } from './DateTimeInput';
import type { CSSProperties, ReactElement } from 'react';

export default function DateTimeInput({ label, value, onChange, ref }: DateTimeInputProps): ReactElement {
    return (
        <input
            ref={ref}
            type='datetime-local'
            aria-label={label}
            max='9998-12-31T23:59'
            value={value}
            onChange={(event) => onChange(event.target.value)}
            style={style}
        />
    );
}

const style: CSSProperties = {
    minHeight: sizes.target,
    padding: 0,
    border: 'none',
    borderBottom: `1px solid ${palette.text}`,
    background: 'none',
    color: palette.text,
    fontFamily: typeface,
    fontSize: scalable(typeSizes.body)
};
