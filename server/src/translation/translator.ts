import { MINUTE_MS, NO_LANGUAGE, storableText, writtenLanguage } from '@quietword/contract';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import * as z from 'zod';

/** A server that speaks LibreTranslate's protocol. Both calls reject when it fails or is slow. */
export interface Translator {
    languages(): Promise<string[]>;
    translate(text: string, from: string, to: string): Promise<string>;
}

/** Waiting for a turn included. The app gives up on a call after 10 seconds. */
const TIMEOUT_MS = 8000;
const MOST_AT_ONCE = 4;
const MOST_WAITING = 100;
const LANGUAGES_KEPT_MS = 10 * MINUTE_MS;
const MOST_UNITS = 64_000;

const languagesReply = z.array(z.object({ code: z.string() }));
const translationReply = z.object({ translatedText: z.string().min(1).max(MOST_UNITS) });

// Older versions' own codes for Traditional Chinese and Brazilian Portuguese.
const OLD_CODES = new Map([
    ['zt', 'zh-Hant'],
    ['pb', 'pt']
]);

export function createTranslator(url: string, key: string | undefined): Translator {
    const inTurn = pLimit(MOST_AT_ONCE);

    async function ask(path: string, signal: AbortSignal, body?: object): Promise<unknown> {
        const reply = await fetch(`${url.replace(/\/+$/, '')}/${path}`, {
            ...(body && {
                method: 'POST',
                headers: { 'content-type': 'application/json' },
                body: JSON.stringify(body)
            }),
            signal,
            // Private text goes to the address that the operator set, and nowhere else.
            redirect: 'error'
        });
        if (reply.ok) return reply.json();
        await reply.body?.cancel();
        throw new Error(`It answered ${reply.status}`);
    }

    const codes = new LRUCache<'codes', Map<string, string>>({
        max: 1,
        ttl: LANGUAGES_KEPT_MS,
        async fetchMethod() {
            const listed = languagesReply.parse(await ask('languages', AbortSignal.timeout(TIMEOUT_MS)));
            // Reversed, so that `pt` wins over the `pt-BR` after it.
            return new Map(listed.toReversed().map(({ code }) => [OLD_CODES.get(code) ?? writtenLanguage(code), code]));
        }
    });

    return {
        languages: async () => [...(await codes.forceFetch('codes')).keys()],

        async translate(text, from, to) {
            const signal = AbortSignal.timeout(TIMEOUT_MS);
            const known = await codes.forceFetch('codes');
            const [source, target] = [from === NO_LANGUAGE ? 'auto' : known.get(from), known.get(to)];
            if (!source || !target) throw new Error(`It lacks ${source ? to : from}`);
            if (inTurn.pendingCount >= MOST_WAITING) throw new Error('Too many texts are waiting for it');
            const reply = await inTurn(() =>
                ask('translate', signal, { q: text, source, target, format: 'text', api_key: key })
            );
            return storableText(translationReply.parse(reply).translatedText);
        }
    };
}
