import { type Action, useAction } from '@hooks/useAction';

import type { RouteName } from '@quietword/contract';

/** One verdict can change all three lists: suspending a manager suspends their places and closes their flags. */
export const QUEUES: RouteName[] = ['listQueuedPlaces', 'listFlags', 'listUsers'];

/** A verdict that a row's button gives without a dialog. */
export function useVerdict(give: () => Promise<unknown>): Action<void> {
    return useAction(give, { refreshes: QUEUES, toastsErrors: true });
}
