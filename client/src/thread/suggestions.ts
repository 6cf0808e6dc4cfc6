import { type Feedback, phraseGroup, type PhraseKey, repliesByOpinion } from '@quietword/contract';

import type { TimelineEntry } from './timeline';

/** The ready replies that suit a thread now, likeliest first. */
export function suggestionsFor(feedback: Feedback, entries: TimelineEntry[], forOwner: boolean): PhraseKey[] {
    if (feedback.state === 'resolved') return forOwner ? ['reply.thanks', 'reply.seeYou'] : ['guest.thanks'];
    const said = entries.flatMap((entry) =>
        entry.kind === 'reward' ? [] : [(entry.kind === 'message' ? entry : entry.item).message.phraseKey]
    );
    const settling = said.filter((key) => key?.startsWith('settled.')).at(-1);
    const isAsked = settling === 'settled.ask';
    const isProblem = feedback.opinionType === 'complaint' || feedback.opinionType === 'criticism';
    if (!forOwner) {
        if (isAsked) return ['settled.yes', 'settled.no'];
        return isProblem ? phraseGroup('guest') : ['guest.thanks'];
    }
    const unsaid = repliesByOpinion[feedback.opinionType].filter((key) => !said.includes(key));
    const hasReplied = feedback.firstReplyAt !== null || entries.at(-1)?.kind === 'unsent';
    if (!hasReplied || isAsked) return unsaid;
    const isDue = isProblem && said.at(-1) !== 'settled.no';
    return isDue ? ['settled.ask', ...unsaid] : [...unsaid, 'settled.ask'];
}
