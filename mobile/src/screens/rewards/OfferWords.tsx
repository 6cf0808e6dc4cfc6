import { NO_LANGUAGE, type RewardTerms } from '@quietword/contract';

import TranslatableText from '@components/text/TranslatableText';

import type { ReactElement } from 'react';

interface OfferWordsProps {
    terms: RewardTerms;
}

/** The owner's own words, with a translation on offer. */
export default function OfferWords({ terms }: OfferWordsProps): ReactElement {
    const { title, description, language = NO_LANGUAGE } = terms;

    return (
        <>
            <TranslatableText variant='name' text={title} language={language} />
            {description !== '' && <TranslatableText text={description} language={language} />}
        </>
    );
}
