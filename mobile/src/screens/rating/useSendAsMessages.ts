import { inMessages } from '@quietword/client/rating/draft';

import { useAccount } from '@providers/AccountProvider';
import { usePhrase } from '@hooks/usePhrase';

import { newId } from '@util/device/newId';
import { useReaderLanguage } from '@util/language/readerLanguage';

import { linesOf, type Said, useWords } from './useWords';

/** Queues in a thread what came too late to be feedback. Phrases stay phrases, for the other side's language. */
export function useSendAsMessages(): (feedbackId: string, said: Said, spotCode?: string) => Promise<void> {
    const { outbox } = useAccount().conversations;
    const phrase = usePhrase();
    const { wordsOf, verdictOf } = useWords();
    const languageHint = useReaderLanguage(({ language }) => language);

    return async (feedbackId, { phraseKeys = [], ...said }, spotCode) => {
        const parts = [
            ...phraseKeys.map((phraseKey) => ({ text: phrase(phraseKey), phraseKey })),
            ...inMessages(linesOf([verdictOf(said), wordsOf(said)])).map((text) => ({ text }))
        ];
        for (const part of parts) {
            const message = { ...part, feedbackId, languageHint, spotCode, reopen: spotCode !== undefined };
            await outbox.add({ kind: 'message', clientId: newId(), message });
        }
    };
}
