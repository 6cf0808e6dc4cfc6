import { fillText, pluralText, spotText } from './phrasebook/wording';

import type { Phrasebook } from './phrasebook/keys';
import type { Side } from './rules/feedbackStates';
import type { Feedback } from './schemas/feedback';

/** The app's own data in a push. */
export interface PushData {
    /** The thread that a tap opens. */
    feedbackId?: string;
    /** Without a thread, the place that a tap opens. */
    placeId?: string;
    /** A tap is ignored when someone else is signed in. */
    userId: string;
}

/** What a browser's push worker is sent. */
export interface WebPush {
    title: string;
    body: string;
    language: string;
    /** How many threads are unread. A test leaves the icon as it is. */
    badge?: number;
    isProblem: boolean;
    /** What a tap opens when no page is open. */
    path: string;
    data: PushData;
}

export const PUSH_CHANNEL_ID = 'feedback';

/** `feedback` is a rating or a call, and `problem` a message that holds a problem phrase. */
export type ThreadEvent = 'feedback' | 'problem' | 'message' | 'reward' | 'resolved' | 'reopened' | 'taken' | 'handled';
export type ThreadAlert = ThreadEvent | 'reminder';

export type AlertFacts = Pick<Feedback, 'spot' | 'score' | 'urgent'>;

export interface AlertReader {
    phrasebook: Phrasebook;
    language: string;
    side: Side;
}

const LOW_SCORE = 2;

/** Such as "Table 12, 2 stars" or "Room 4, urgent". A good score is named only when it is the news. */
function factsText(alert: ThreadAlert, { spot, score, urgent }: AlertFacts, reader: AlertReader): string | undefined {
    const { phrasebook, language } = reader;
    const stars =
        score !== null && (alert === 'feedback' || score <= LOW_SCORE)
            ? fillText(pluralText(phrasebook, 'notice.stars', score, language) ?? '', { count: score })
            : undefined;
    const fact = urgent ? phrasebook['notice.urgent'] : stars;
    const where = spot ? spotText(phrasebook, spot) : undefined;
    return where && fact ? fillText(phrasebook['notice.pair'], { spot: where, fact }) : (where ?? fact);
}

/** The lines of an alert: for the business where and how bad, then what happened. Never what anyone wrote. */
export function alertLines(alert: ThreadAlert, thread: AlertFacts, reader: AlertReader): string[] {
    const happened = reader.phrasebook[`notice.${alert === 'feedback' && thread.score === null ? 'call' : alert}`];
    const facts = reader.side === 'business' && factsText(alert, thread, reader);
    return facts ? [facts, happened] : [happened];
}
