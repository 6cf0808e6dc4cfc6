import { NO_LANGUAGE } from '@quietword/contract';

import { call } from '../account/session';

import type { Pair } from './translations';

/** Where a text is stored. The server translates only what it holds. */
export type TextSource =
    { feedbackId: string; messageId?: string; questionId?: string } | { offerId: string } | { rewardId: string };

export async function operatorTranslates({ from, to }: Pair): Promise<boolean> {
    const { languages } = await call('getTranslator', {});
    return languages.includes(to) && (from === NO_LANGUAGE || languages.includes(from));
}

export async function translateByOperator(source: TextSource, target: string): Promise<string> {
    if ('offerId' in source)
        return (await call('translateOffer', { params: { id: source.offerId }, body: { target } })).text;
    if ('rewardId' in source)
        return (await call('translateReward', { params: { id: source.rewardId }, body: { target } })).text;
    const { feedbackId, ...part } = source;
    return (await call('translateFeedback', { params: { id: feedbackId }, body: { ...part, target } })).text;
}
