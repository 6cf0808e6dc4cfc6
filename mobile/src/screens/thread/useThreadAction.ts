import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';

import { call } from '@util/account/session';
import { keepFeedback } from '@util/loop/cache';

type ThreadRoute = 'resolveFeedback' | 'reopenFeedback' | 'block' | 'unblock';

export function useThreadAction(id: string): Action<ThreadRoute> {
    const { loop } = useAccount();
    return useAction(async (route: ThreadRoute) => keepFeedback(loop.cache, [await call(route, { params: { id } })]), {
        toastsErrors: true
    });
}
