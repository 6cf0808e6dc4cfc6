import { useAccount } from '@providers/AccountProvider';

import GivenReward from './GivenReward';
import SentMessage from './SentMessage';
import UnsentMessage from './UnsentMessage';

import type { TimelineEntry } from '@quietword/client/thread/timeline';
import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface EntryProps {
    entry: TimelineEntry;
    feedback: Feedback;
}

export default function Entry({ entry, feedback }: EntryProps): ReactElement {
    const { user } = useAccount();
    if (entry.kind === 'reward') return <GivenReward reward={entry.reward} />;
    if (entry.kind === 'unsent') return <UnsentMessage item={entry.item} />;

    const { message, isRead, endsRun } = entry;
    const side = message.senderId === feedback.consumerId ? 'consumer' : 'owner';
    const name = side === 'consumer' ? feedback.consumerName : feedback.placeName;

    return (
        <SentMessage
            message={message}
            sender={message.senderId === user.id ? null : name}
            isRead={isRead}
            endsRun={endsRun}
            watchedSide={user.role === 'operator' ? side : undefined}
        />
    );
}
