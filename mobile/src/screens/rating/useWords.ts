import { useAccount } from '@providers/AccountProvider';
import { usePhrase } from '@hooks/usePhrase';

import { joinWords, type Opinion } from '@util/rating/draft';

type Said = Partial<Pick<Opinion, 'answers' | 'text' | 'phraseKeys'>>;

interface Words {
    /** Everything that was tapped or typed, as one text. */
    wordsOf: (said: Said) => string;
    /** Puts those words in a thread's composer, after whatever is there. */
    offerAsMessage: (feedbackId: string, said: Said) => Promise<void>;
}

export function useWords(): Words {
    const phrase = usePhrase();
    const { drafts } = useAccount();

    const wordsOf = ({ phraseKeys = [], answers = {}, text }: Said): string =>
        [...phraseKeys.map((key) => phrase(key)), ...Object.values(answers), text]
            .filter((part) => typeof part === 'string' && part.trim() !== '')
            .join('\n');

    return {
        wordsOf,
        offerAsMessage(feedbackId, said) {
            const key = `message.${feedbackId}`;
            const typed = drafts.store.getState()[key] as string | undefined;
            return drafts.save(key, joinWords(typed ?? '', wordsOf(said)) || undefined);
        }
    };
}
