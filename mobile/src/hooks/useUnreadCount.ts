import { useMemo } from 'react';

import { isUnread } from '@quietword/contract';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

/** How many threads hold something that the user hasn't seen. */
export function useUnreadCount(): number {
    const { conversations, user } = useAccount();
    const feedback = useStore(conversations.cache, (cache) => cache.feedback);
    return useMemo(
        () => (user.role === 'operator' ? 0 : [...feedback.values()].filter((item) => isUnread(item, user.id)).length),
        [feedback, user]
    );
}
