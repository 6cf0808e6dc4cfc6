import { keepFeedback } from '@quietword/client/sync/cache';

import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';

import { call } from '@util/account/session';

type ThreadRoute = 'resolveFeedback' | 'reopenFeedback' | 'block' | 'unblock';

export function useThreadAction(id: string): Action<ThreadRoute> {
    const { conversations } = useAccount();
    return useAction(
        async (route: ThreadRoute) => keepFeedback(conversations.cache, [await call(route, { params: { id } })]),
        {
            toastsErrors: true
        }
    );
}
