import { fitsCharacters } from '@quietword/contract';

import TextField from '@components/forms/TextField';

import { problemText } from '@util/language/errorTexts';

import type { ComponentProps, ReactElement } from 'react';

type LimitedTextProps = ComponentProps<typeof TextField> & { limit: number };

/** Says in words that a text is too long, while it is typed. */
export default function LimitedText(props: LimitedTextProps): ReactElement {
    const { value, limit } = props;
    const error = fitsCharacters(value, limit) ? undefined : problemText({ field: '', reason: 'too_long', limit });
    return <TextField {...props} error={error} />;
}
