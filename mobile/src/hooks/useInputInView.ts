import { type Ref, useRef } from 'react';

import { type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { space } from '@util/theme';

export type ScrollProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & { ref?: Ref<ScrollView> };

/** Props for a scroll view. When the keyboard shrinks it, iOS leaves the field that is being typed in out of sight. */
export function useInputInView(): ScrollProps {
    const scroller = useRef<ScrollView>(null);
    const offset = useRef(0);

    return {
        ref: scroller,
        onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
        onLayout({ nativeEvent: { layout } }) {
            const frame = scroller.current?.getNativeScrollRef();
            if (!frame) return;
            // This measures within the content, and fails for a field of another screen.
            TextInput.State.currentlyFocusedInput()?.measureLayout(frame, (_x, top, _width, height) => {
                const y = Math.min(top, top + height + space.xl - layout.height);
                if (y > offset.current) scroller.current?.scrollTo({ y });
            });
        }
    };
}
