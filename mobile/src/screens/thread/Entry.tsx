import { sideOf } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import EventLine from './EventLine';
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
    const { t } = useTranslation();
    const { user } = useAccount();
    const reader = sideOf(user);
    const sideNames = { consumer: feedback.consumerName || t('common.guest'), business: feedback.placeName };
    if (entry.kind === 'reward') return <GivenReward reward={entry.reward} />;
    if (entry.kind === 'unsent') return <UnsentMessage item={entry.item} />;
    if (entry.kind === 'line')
        return <EventLine line={entry.line} name={entry.line.name ?? sideNames[entry.line.side]} />;

    const { message, isRead, startsRun, endsRun } = entry;
    // A guest's id changes when they get an account, and there is only one of them.
    const isOwn = reader === 'consumer' ? message.side === reader : message.senderId === user.id;

    return (
        <SentMessage
            message={message}
            sender={isOwn ? null : message.senderName || sideNames[message.side]}
            showsSender={startsRun && !isOwn && (message.side === 'business' || reader === null)}
            isOwnSide={message.side === (reader ?? 'business')}
            isRead={isRead}
            endsRun={endsRun}
        />
    );
}
