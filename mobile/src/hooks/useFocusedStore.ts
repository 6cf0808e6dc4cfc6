import { useSyncExternalStore } from 'react';

import { useIsInFront } from './useIsInFront';

import type { StoreApi } from 'zustand';

const ignore = () => (): void => undefined;

/** For state that changes often: the screens beneath the open one stay mounted, and catch up when they return. */
export function useFocusedStore<State, Part>(store: StoreApi<State>, select: (state: State) => Part): Part {
    return useSyncExternalStore(useIsInFront() ? store.subscribe : ignore, () => select(store.getState()));
}
