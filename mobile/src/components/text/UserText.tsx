import { directionOf, NO_LANGUAGE } from '@quietword/contract';

import { useReaderLanguage } from '@util/language/readerLanguage';

import Text, { type TextProps } from './Text';

import type { ReactElement } from 'react';

interface UserTextProps extends Omit<TextProps, 'script' | 'children'> {
    children: string;
    /** Lets screen readers and fonts follow the text's language. */
    language?: string;
    /** For a name or a preview in a row: it keeps its own order, but lines up with its neighbours. */
    inRow?: boolean;
}

/** Text that someone wrote, in its own direction. */
export default function UserText({ children, language, inRow, ...rest }: UserTextProps): ReactElement {
    const layout = useReaderLanguage(({ direction }) => direction);
    const own = directionOf(children) ?? layout;
    const script = { own, aligned: inRow ? layout : own, language: language === NO_LANGUAGE ? undefined : language };

    return (
        <Text {...rest} script={script}>
            {children}
        </Text>
    );
}
