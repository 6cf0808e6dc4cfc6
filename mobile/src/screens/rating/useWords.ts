import { joinWords, type Opinion } from '@quietword/client/rating/draft';
import { messageDraftKey } from '@quietword/client/thread/drafts';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { usePhrase } from '@hooks/usePhrase';

import type { Answers } from '@quietword/contract';

type Said = Partial<Omit<Opinion, 'answers'> & { answers: Partial<Answers> }>;

interface Words {
    /** Everything that was typed, and the tapped phrases, as one text. */
    wordsOf: (said: Said) => string;
    /** Puts those words in a thread's composer, after whatever is there. A verdict stands in when there are none. */
    offerAsMessage: (feedbackId: string, said: Said) => Promise<void>;
}

const linesOf = (parts: unknown[]): string =>
    parts.filter((part) => typeof part === 'string' && part.trim() !== '').join('\n');

export function useWords(): Words {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const { drafts } = useAccount();

    const wordsOf = ({ phraseKeys = [], answers = {}, text }: Said): string =>
        linesOf([...phraseKeys.map((key) => phrase(key)), ...Object.values(answers), text]);

    const verdictOf = ({ score, opinionType, recommend }: Said): string =>
        linesOf([
            score && t('common.stars', { count: score }),
            opinionType && t(`common.opinionTypes.${opinionType}`),
            typeof recommend === 'boolean' && t(recommend ? 'thread.recommends' : 'thread.doesNotRecommend')
        ]);

    return {
        wordsOf,
        offerAsMessage(feedbackId, said) {
            const key = messageDraftKey(feedbackId);
            const typed = drafts.store.getState()[key] as string | undefined;
            return drafts.save(key, joinWords(typed ?? '', wordsOf(said) || verdictOf(said)) || undefined);
        }
    };
}
