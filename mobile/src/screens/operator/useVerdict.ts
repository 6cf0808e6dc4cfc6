import { type Action, useAction } from '@hooks/useAction';

import { showToast } from '@util/toast';

import type { RouteName } from '@quietword/contract';

/** One verdict can change all the lists: suspending a manager suspends their places and closes their flags. */
export const QUEUES: RouteName[] = ['listQueuedPlaces', 'listFlags', 'listSuspendedGroups', 'listUsers'];

/** A verdict that a row's button gives without a dialog. Its row may then leave the list, so `outcome` says why. */
export function useVerdict(give: () => Promise<unknown>, outcome: string): Action<void> {
    return useAction(() => give().then(() => showToast(outcome)), { refreshes: QUEUES, toastsErrors: true });
}
