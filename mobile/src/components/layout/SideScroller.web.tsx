import { type ReactElement, useRef, useState } from 'react';

import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import Icon from '@components/images/Icon';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, sizes } from '@util/theme';

import type { SideScrollerProps } from './SideScroller';

const hasMouse = matchMedia('(any-hover: hover)').matches;
const STEP_SHARE = 0.7;

/** A mouse can't swipe, so it gets an arrow at each end that hides something. The keyboard scrolls by its focus. */
export default function SideScroller({ children }: SideScrollerProps): ReactElement {
    const scroller = useRef<ScrollView>(null);
    const onward = useReaderLanguage(({ direction }) => (direction === 'rtl' ? -1 : 1));
    const [hidesStart, setHidesStart] = useState(false);
    const [hidesEnd, setHidesEnd] = useState(false);
    const line = (): HTMLElement | undefined => scroller.current?.getScrollableNode() as HTMLElement | undefined;

    function measure(): void {
        const node = hasMouse && line();
        if (!node) return;
        const passed = Math.abs(node.scrollLeft);
        setHidesStart(passed > 1);
        setHidesEnd(passed + node.clientWidth < node.scrollWidth - 1);
    }

    function arrow(way: 'back' | 'forward'): ReactElement {
        const step = (way === 'back' ? -onward : onward) * STEP_SHARE;
        const scroll = (node = line()): void => node?.scrollBy({ left: step * node.clientWidth, behavior: 'smooth' });
        return (
            <Pressable
                aria-hidden
                tabIndex={-1}
                testID={`scroll-${way}`}
                onPress={() => scroll()}
                style={[styles.arrow, way === 'back' ? styles.atStart : styles.atEnd]}
            >
                <Icon name={way === 'back' ? 'chevron-back' : 'chevron-forward'} />
            </Pressable>
        );
    }

    return (
        <View>
            <ScrollView
                ref={scroller}
                horizontal
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={measure}
                onLayout={measure}
                onContentSizeChange={measure}
                style={styles.scroller}
            >
                {children}
            </ScrollView>
            {hidesStart && arrow('back')}
            {hidesEnd && arrow('forward')}
        </View>
    );
}

const styles = StyleSheet.create({
    // Keeps a focused chip out from under the arrows.
    scroller: { scrollPaddingInline: sizes.target } as object,
    arrow: {
        position: 'absolute',
        height: '100%',
        width: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.white,
        boxShadow: `0 0 6px 4px ${palette.white}`
    },
    atStart: { start: 0 },
    atEnd: { end: 0 }
});
