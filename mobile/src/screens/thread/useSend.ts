import { useAccount } from '@providers/AccountProvider';
import { usePhrase } from '@hooks/usePhrase';

import { newId } from '@util/device/newId';
import { errorText } from '@util/language/errorTexts';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { showToast } from '@util/toast';

import type { PhraseKey } from '@quietword/contract';

/** Puts a message in the outbox. Resolves to false, after saying why, when the device couldn't store it. */
export function useSend(feedbackId: string): (words: { text: string } | { phraseKey: PhraseKey }) => Promise<boolean> {
    const { conversations } = useAccount();
    const phrase = usePhrase();
    const languageHint = useReaderLanguage(({ language }) => language);

    return async (words) => {
        const phraseKey = 'phraseKey' in words ? words.phraseKey : undefined;
        const text = 'text' in words ? words.text : phrase(phraseKey);
        try {
            await conversations.outbox.add({
                kind: 'message',
                clientId: newId(),
                message: { feedbackId, text, phraseKey, languageHint },
                resolves: phraseKey === 'settled.yes'
            });
            return true;
        } catch (error) {
            showToast(errorText(error));
            return false;
        }
    };
}
