import { useEffect } from 'react';

import { type Feedback, sideOf } from '@quietword/contract';

import { useAccount } from '@providers/AccountProvider';
import { useIsForeground } from '@hooks/useIsForeground';
import { useIsInFront } from '@hooks/useIsInFront';

import type { TimelineEntry } from '@quietword/client/thread/timeline';

/** Marks a thread as seen while its end is really in front of the user. */
export function useSeen(feedback: Feedback, entries: TimelineEntry[], showsEnd: boolean): void {
    const { id, state, unread, unreadCount, messageCount, movedAt } = feedback;
    const { conversations, user } = useAccount();
    const side = sideOf(user);
    const isInFront = useIsInFront();
    const isLooking = useIsForeground() && isInFront && showsEnd;
    const messages = entries.flatMap((entry) => (entry.kind === 'message' ? [entry.message] : []));
    const isLoaded = (messages.at(-1)?.seq ?? 0) >= messageCount;
    const hasNews = unread || unreadCount > 0 || (side === 'business' && state === 'new');
    const marks = isLooking && isLoaded && hasNews;
    const upTo = messages.filter((message) => message.side !== side).at(-1)?.id;

    useEffect(() => {
        if (marks && side) conversations.seen.mark(id, { side, upTo, movedAt });
    }, [marks, side, id, upTo, movedAt, conversations]);
}
