import { startTransition, useState } from 'react';

import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';

import type { TimelineEntry } from '@quietword/client/thread/timeline';
import type { Feedback } from '@quietword/contract';

interface ShownEntries {
    shown: TimelineEntry[];
    hasOlder: boolean;
    /** The fetch of messages that aren't cached. */
    fetching: Action<void>;
    showOlder: () => void;
    showNewestOnly: () => void;
}

const STEP = 12;

const firstSeqOf = (entries: TimelineEntry[]): number =>
    entries.find((entry) => entry.kind === 'message')?.message.seq ?? 1;

/** The end of a thread, and more of it as the reader goes back. So a long thread opens as fast as a short one. */
export function useShownEntries({ id, messageCount }: Feedback, entries: TimelineEntry[]): ShownEntries {
    const { threads } = useAccount().conversations;
    const fetching = useAction(() => threads.loadOlder(id));
    const [wantedSeq, setWantedSeq] = useState(messageCount - STEP);
    const start = entries.findIndex((entry) => entry.kind === 'message' && entry.message.seq > wantedSeq);
    const shown = wantedSeq <= 0 ? entries : entries.slice(start === -1 ? -STEP : start);
    const firstSeq = firstSeqOf(shown);

    return {
        shown,
        hasOlder: firstSeq > 1,
        fetching,
        showOlder() {
            startTransition(() => setWantedSeq(firstSeq - 1 - STEP));
            if (firstSeqOf(entries) > Math.max(1, firstSeq - 2 * STEP)) fetching.run();
        },
        showNewestOnly: () => setWantedSeq(messageCount - STEP)
    };
}
