import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';

import type { ThreadAct } from '@quietword/client/sync/threads';

export function useThreadAction(id: string): Action<ThreadAct> {
    const { threads } = useAccount().conversations;
    return useAction((name: ThreadAct) => threads.act(name, id), { toastsErrors: true });
}
