import {
    answersTo,
    type Feedback,
    isProblemPhrase,
    isUrgentPhrase,
    type PhraseKey,
    repliesByOpinion,
    repliesTo,
    type Side
} from '@quietword/contract';

import type { TimelineEntry } from './timeline';

interface Said {
    side: Side;
    phraseKey?: string | null;
}

const ASKS_FOR_PLACE: PhraseKey = 'reply.where';

function saidIn({ phraseKeys }: Feedback, entries: TimelineEntry[], reader: Side): Said[] {
    const opening = phraseKeys.map((phraseKey): Said => ({ side: 'consumer', phraseKey }));
    return opening.concat(
        entries.flatMap((entry): Said[] => {
            if (entry.kind === 'unsent') return [{ side: reader, phraseKey: entry.item.message.phraseKey }];
            return entry.kind === 'message' ? [entry.message] : [];
        })
    );
}

const lastIndexWhere = (said: Said[], holds: (one: Said) => boolean): number => said.map(holds).lastIndexOf(true);
const keysOf = (said: Said[], of: Side): Said['phraseKey'][] =>
    said.filter(({ side }) => side === of).map(({ phraseKey }) => phraseKey);

/** Whether the guest should say if the problem is solved: the business has asked, or has marked it handled. */
export function awaitsVerdict(feedback: Feedback, entries: TimelineEntry[]): boolean {
    if (feedback.state === 'resolved') return false;
    const isAnswering = entries.some(
        (entry) => entry.kind === 'unsent' && entry.item.message.phraseKey?.startsWith('settled.')
    );
    if (feedback.handledAt !== null) return !isAnswering;
    const keys = saidIn(feedback, entries, 'consumer').map(({ phraseKey }) => phraseKey);
    // A new problem is an answer too.
    return keys.filter((key) => key?.startsWith('settled.') || isProblemPhrase(key)).at(-1) === 'settled.ask';
}

function forGuest(feedback: Feedback, entries: TimelineEntry[]): PhraseKey[] {
    if (awaitsVerdict(feedback, entries)) return ['settled.yes', 'settled.no'];
    const last = saidIn(feedback, entries, 'consumer').at(-1);
    const answers = last?.side === 'business' ? answersTo(last.phraseKey) : [];
    if (answers.length > 0 && last?.phraseKey !== 'settled.ask') return answers;
    const isOpen = feedback.state !== 'resolved' && (feedback.isProblem || feedback.opinionType === 'criticism');
    if (last?.side === 'business') return isOpen ? ['guest.thanks', 'chat.notUnderstood'] : ['guest.thanks'];
    if (isOpen) return ['guest.stillHere', 'guest.howLong'];
    return feedback.state === 'resolved' ? ['guest.thanks'] : [];
}

function forBusiness(feedback: Feedback, entries: TimelineEntry[]): PhraseKey[] {
    const { state, isProblem, opinionType, spot, urgent, handledAt, latestProblem } = feedback;
    const said = saidIn(feedback, entries, 'business');
    const turnEnd = lastIndexWhere(said, ({ side }) => side === 'consumer') + 1;
    const turnStart = lastIndexWhere(said.slice(0, turnEnd), ({ side }) => side === 'business') + 1;
    const answeredWith = keysOf(said.slice(turnEnd), 'business');
    const toLastTurn = repliesTo(keysOf(said.slice(turnStart, turnEnd), 'consumer'));
    if (state === 'resolved' || handledAt !== null) return ['reply.thanks', 'reply.seeYou', 'reply.tellTeam'];

    const isAmiss = isProblem || opinionType === 'criticism';
    const opinion = isProblem && opinionType !== 'criticism' ? 'complaint' : (opinionType ?? 'complaint');
    const earlier = [...keysOf(said, 'consumer'), latestProblem].filter((key) => urgent || !isUrgentPhrase(key));
    const everUsed = keysOf(said, 'business');
    const replies = [
        ...toLastTurn,
        ...[...repliesTo(earlier), ...repliesByOpinion[opinion]].filter((key) => !everUsed.includes(key)),
        ...repliesByOpinion[isAmiss ? 'criticism' : 'praise']
    ].filter((key) => !answeredWith.includes(key) && !(spot && key === ASKS_FOR_PLACE));

    const unique = [...new Set<PhraseKey>([...replies, 'reply.thanks', 'reply.sorry', 'reply.tellTeam'])];
    // In an emergency there is more to say first, as there is when the guest's phrase calls for a reply.
    const mayAsk = isAmiss && !urgent && everUsed.length > 0 && !answeredWith.includes('settled.ask');
    if (mayAsk && answeredWith.length > 0) unique.unshift('settled.ask');
    else if (mayAsk && (toLastTurn.length === 0 || said.at(-1)?.phraseKey === 'settled.no'))
        unique.splice(2, 0, 'settled.ask');
    return unique;
}

/** The ready replies that suit what the other side last said, likeliest first. */
export function suggestionsFor(feedback: Feedback, entries: TimelineEntry[], side: Side): PhraseKey[] {
    return side === 'business' ? forBusiness(feedback, entries) : forGuest(feedback, entries);
}
