import { type RefObject, useEffect, useRef } from 'react';

import { catchFocus } from '@util/accessibility/focusOn';

import type { ScrollView, View } from 'react-native';

/** The view takes the focus when a change of `controls` removes the control that had it. */
export function useCaughtFocus(view: RefObject<View | ScrollView | null>, controls: string): void {
    const before = useRef(controls);
    useEffect(() => {
        if (view.current && controls !== before.current) catchFocus(view.current as View);
        before.current = controls;
    }, [view, controls]);
}
