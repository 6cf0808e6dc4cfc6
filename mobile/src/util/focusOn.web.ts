import type { View } from 'react-native';

export function focusOn(view: View): void {
    (view as unknown as HTMLElement).focus({ preventScroll: true });
}
