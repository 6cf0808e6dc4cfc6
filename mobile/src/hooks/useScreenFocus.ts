import { type RefObject, useEffect, useRef, useState } from 'react';

import { focusOn, noteFocus } from '@util/accessibility/focusOn';

import type { View } from 'react-native';

/** Gives the focus to a screen that was opened from another, and back when it closes. Put the ref on its title. */
export function useScreenFocus(isPushed: boolean): RefObject<View | null> {
    const title = useRef<View>(null);
    const [opener] = useState(noteFocus);

    useEffect(() => {
        if (!isPushed) return;
        // Something on the screen may have taken it already.
        if (title.current && !opener.hasMoved()) focusOn(title.current);
        return opener.giveBack;
    }, [isPushed, opener]);

    return title;
}
