import { TextInput } from 'react-native';

import { renderHook } from '@testing-library/react-native';

import { useInputInView } from '@hooks/useInputInView';

test.each([
    ['scrolls a hidden field above the keyboard', { top: 400, height: 90, offset: 0 }, [[{ y: 220 }]]],
    ['leaves a visible field where it is', { top: 400, height: 90, offset: 300 }, []],
    ['keeps the top of a tall field in view', { top: 400, height: 500, offset: 0 }, [[{ y: 400 }]]]
])('a scroll view that shrinks to 300 %s', (_, { top, height, offset }, scrolls) => {
    const field = { measureLayout: (_frame, report) => report(0, top, 360, height) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as any);
    const props: any = renderHook(useInputInView).result.current;
    const scrollTo = jest.fn();
    props.ref.current = { getNativeScrollRef: () => ({}), scrollTo };

    props.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
    props.onLayout({ nativeEvent: { layout: { height: 300 } } });

    expect(scrollTo.mock.calls).toEqual(scrolls);
});
