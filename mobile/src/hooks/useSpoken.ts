import { useEffect } from 'react';

import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say each new text. Browsers ignore this, and read `role='alert'` or `'status'`. */
export function useSpoken(text: string | null | undefined): void {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
