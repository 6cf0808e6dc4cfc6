import { NO_LANGUAGE, type RewardOffer, type ThreadReward } from '@quietword/contract';

import TranslatableText from '@components/text/TranslatableText';

import type { ReactElement } from 'react';

interface OfferWordsProps {
    terms: RewardOffer | ThreadReward;
}

/** The owner's own words, with a translation on offer. */
export default function OfferWords({ terms }: OfferWordsProps): ReactElement {
    const { id, title, description, language = NO_LANGUAGE } = terms;

    return (
        <>
            <TranslatableText
                variant='name'
                text={title}
                language={language}
                source={'auto' in terms ? { offerId: id } : { rewardId: id }}
            />
            {description !== '' && <TranslatableText text={description} language={language} />}
        </>
    );
}
