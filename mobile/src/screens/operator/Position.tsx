import Text, { type TextProps } from '@components/text/Text';

import { useReaderLanguage } from '@util/language/readerLanguage';

import type { ReactElement } from 'react';

/** Coordinates, to copy into a map. A mirrored line would swap them and move their signs. */
export default function Position(props: TextProps): ReactElement {
    const aligned = useReaderLanguage(({ direction }) => direction);

    return <Text selectable script={{ own: 'ltr', aligned }} {...props} />;
}
