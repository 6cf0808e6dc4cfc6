import { useEffect } from 'react';

import { type CachedMessage, keepFeedback } from '@quietword/client/sync/cache';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';
import { useIsForeground } from '@hooks/useIsForeground';

import { call } from '@util/account/session';

import type { Feedback } from '@quietword/contract';

/** Tells the server what the user has in front of them. A failure is tried again when the connection returns. */
export function useSeen({ id, state, unreadCount }: Feedback, messages: CachedMessage[]): void {
    const { conversations, user } = useAccount();
    const isFocused = useIsFocused();
    const isLooking = useIsForeground() && isFocused;
    const status = useStore(conversations.connection.store, (connection) => connection.status);
    const opens = isLooking && user.role === 'business' && state === 'new';
    const lastIncoming = messages.filter(({ senderId }) => senderId !== user.id).at(-1);
    const upTo = isLooking && status === 'online' && unreadCount > 0 ? lastIncoming?.id : undefined;

    useEffect(() => {
        if (opens)
            call('openFeedback', { params: { id } }).then(
                (seen) => keepFeedback(conversations.cache, [seen]),
                console.warn
            );
    }, [opens, status, id, conversations]);

    useEffect(() => {
        if (upTo) conversations.connection.request('message:read', { feedbackId: id, upTo }).catch(console.warn);
    }, [upTo, id, conversations]);
}
