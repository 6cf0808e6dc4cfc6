import { useAccount } from '@providers/AccountProvider';
import { usePhrase } from '@hooks/usePhrase';

import { newId } from '@util/device/newId';
import { errorText } from '@util/language/errorTexts';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { showToast } from '@util/toast';

import type { MessageInput } from '@quietword/contract';

/** Puts a text or a phrase in the outbox. Resolves to false, after saying why, when the device couldn't store it. */
export type Send = (
    words: Partial<Pick<MessageInput, 'text' | 'phraseKey' | 'phraseValue' | 'reopen'>>
) => Promise<boolean>;

export function useSend(feedbackId: string, spotCode?: string): Send {
    const { conversations } = useAccount();
    const phrase = usePhrase();
    const languageHint = useReaderLanguage(({ language }) => language);

    return async (words) => {
        const text = phrase(words.phraseKey, words.text, words.phraseValue);
        try {
            await conversations.outbox.add({
                kind: 'message',
                clientId: newId(),
                message: { ...words, feedbackId, text, languageHint, spotCode },
                resolves: words.phraseKey === 'settled.yes'
            });
            return true;
        } catch (error) {
            showToast(errorText(error));
            return false;
        }
    };
}
