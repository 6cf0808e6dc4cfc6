import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

/** How many threads hold something that the user hasn't seen. */
export function useUnreadCount(): number {
    return useStore(useAccount().conversations.cache, ({ unreadTotal }) => unreadTotal);
}
