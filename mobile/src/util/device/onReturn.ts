import { AppState } from 'react-native';

/** Hears when the user comes back to the app. Returns the way to stop. */
export function onReturn(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
}
