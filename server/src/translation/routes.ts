import { HOUR_MS, MINUTE_MS, writtenLanguage } from '@quietword/contract';

import { ApiError } from '../http/errors';
import { cacheKey, forgetOldTranslations, keepCached, readCached } from './cache';
import { offerTitle, type Original, rewardTitle, threadText } from './originals';
import { createTranslator } from './translator';

import type { Api } from '../http/api';
import type { Caller } from '../http/caller';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

// "Always translate" asks for a page of 50 messages at once.
const TRANSLATIONS: RateLimit = { name: 'translations', most: 120, windowMs: MINUTE_MS };

export function translationRoutes({ handle }: Api, { db, jobs, limiter, log, settings }: Services): void {
    const translator = settings.TRANSLATOR_URL
        ? createTranslator(settings.TRANSLATOR_URL, settings.TRANSLATOR_KEY)
        : null;
    const underWay = new Map<string, Promise<string>>();

    function unavailable(error: Error): never {
        // A parser's message quotes the reply, which may hold a guest's words.
        log.warn(`The translator failed: ${error.name === 'Error' ? error.message : error.name}`);
        throw new ApiError('unavailable');
    }

    async function translate(caller: Caller, original: Original, tag: string): Promise<{ text: string }> {
        if (!translator) throw new ApiError('unavailable');
        const [from, to] = [writtenLanguage(original.language), writtenLanguage(tag)];
        if (from === to || original.text.trim() === '') return { text: original.text };
        const key = cacheKey(original, to);
        const cached = await readCached(db, key);
        if (cached !== undefined) return { text: cached };

        await limiter.take(TRANSLATIONS, caller.id);
        const work =
            underWay.get(key) ??
            translator
                .translate(original.text, from, to)
                .then((text) => keepCached(db, key, original, text).then(() => text), unavailable)
                .finally(() => underWay.delete(key));
        underWay.set(key, work);
        return { text: await work };
    }

    handle('getTranslator', async () => ({ languages: (await translator?.languages().catch(unavailable)) ?? [] }));

    handle('translateFeedback', async ({ caller, params, body }) =>
        translate(caller, await threadText(db, caller, params.id, body), body.target)
    );

    handle('translateOffer', async ({ caller, params, body }) =>
        translate(caller, await offerTitle(db, caller, params.id), body.target)
    );

    handle('translateReward', async ({ caller, params, body }) =>
        translate(caller, await rewardTitle(db, caller, params.id), body.target)
    );

    jobs.every('forget old translations', HOUR_MS, () => forgetOldTranslations(db));
}
