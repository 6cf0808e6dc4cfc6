import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import type { Opinion } from '@quietword/client/rating/draft';
import type { Answers } from '@quietword/contract';

export type Said = Partial<Omit<Opinion, 'answers'> & { answers: Partial<Answers> }>;

interface Words {
    /** Everything that was typed, and the tapped phrases, as one text. */
    wordsOf: (said: Said) => string;
    /** The score, the kind of feedback and the recommendation, in words. */
    verdictOf: (said: Said) => string;
}

export const linesOf = (parts: unknown[]): string =>
    parts.filter((part) => typeof part === 'string' && part.trim() !== '').join('\n');

export function useWords(): Words {
    const { t } = useTranslation();
    const phrase = usePhrase();

    return {
        wordsOf: ({ phraseKeys = [], answers = {}, text }) =>
            linesOf([...phraseKeys.map((key) => phrase(key)), ...Object.values(answers), text]),
        verdictOf: ({ score, opinionType, recommend }) =>
            linesOf([
                score && t('common.stars', { count: score }),
                opinionType && t(`common.opinionTypes.${opinionType}`),
                typeof recommend === 'boolean' && t(recommend ? 'thread.recommends' : 'thread.doesNotRecommend')
            ])
    };
}
