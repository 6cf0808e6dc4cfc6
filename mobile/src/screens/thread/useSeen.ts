import { useEffect } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useIsForeground } from '@hooks/useIsForeground';

import { call } from '@util/account/session';
import { type CachedMessage, keepFeedback } from '@util/loop/cache';

import type { Feedback } from '@quietword/contract';

/** Tells the server what the user has in front of them. A failure is tried again when the connection returns. */
export function useSeen({ id, state, unreadCount }: Feedback, messages: CachedMessage[]): void {
    const { loop, user } = useAccount();
    const isFocused = useIsFocused();
    const isLooking = useIsForeground() && isFocused;
    const status = useStore(loop.connection.store, (connection) => connection.status);
    const opens = isLooking && user.role === 'business' && state === 'new';
    const lastIncoming = messages.filter(({ senderId }) => senderId !== user.id).at(-1);
    const upTo = isLooking && status === 'online' && unreadCount > 0 ? lastIncoming?.id : undefined;

    useEffect(() => {
        if (opens)
            call('openFeedback', { params: { id } }).then((seen) => keepFeedback(loop.cache, [seen]), console.warn);
    }, [opens, status, id, loop]);

    useEffect(() => {
        if (upTo) loop.connection.request('message:read', { feedbackId: id, upTo }).catch(console.warn);
    }, [upTo, id, loop]);
}
