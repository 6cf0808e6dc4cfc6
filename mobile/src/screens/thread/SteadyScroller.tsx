import { ScrollView, type ScrollViewProps } from 'react-native';

import type { ReactElement, RefObject } from 'react';

export interface SteadyScrollerProps extends ScrollViewProps {
    scroller: RefObject<ScrollView | null>;
    /** Changes whenever rows are put in below the first child, which is a header. */
    topKey: string | undefined;
}

/** What is in view stays there when rows are added above it. */
export default function SteadyScroller({ scroller, topKey: _topKey, ...rest }: SteadyScrollerProps): ReactElement {
    return <ScrollView {...rest} ref={scroller} maintainVisibleContentPosition={{ minIndexForVisible: 1 }} />;
}
