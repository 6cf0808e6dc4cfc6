import { type CardVisit, LANGUAGE_COOKIE, phrasebookLanguageOf } from '@quietword/contract';

import type { FastifyRequest } from 'fastify';

const MOST_LANGUAGES = 12;
const TAG = /^[a-z]{2,3}([-_][a-z\d]{1,8}){0,4}$/i;

function acceptedLanguages(header = ''): string[] {
    return header
        .split(',', MOST_LANGUAGES)
        .map((item) => {
            const [tag = '', weight = 'q=1'] = item.split(';').map((part) => part.trim());
            return { tag, weight: Number(weight.slice(2)) };
        })
        .filter(({ tag, weight }) => TAG.test(tag) && weight > 0)
        .sort((a, b) => b.weight - a.weight)
        .map(({ tag }) => tag);
}

const isKnown = (tag: unknown): tag is string =>
    typeof tag === 'string' && TAG.test(tag) && Boolean(phrasebookLanguageOf(tag));

export function languagesOf({ headers, query }: FastifyRequest): Pick<CardVisit, 'chosenLanguage' | 'deviceLanguages'> {
    const remembered = headers.cookie
        ?.split(/;\s*/)
        .find((pair) => pair.startsWith(`${LANGUAGE_COOKIE}=`))
        ?.split('=')[1];
    return {
        chosenLanguage: [(query as { lang?: unknown }).lang, remembered].find(isKnown) ?? null,
        deviceLanguages: acceptedLanguages(headers['accept-language'])
    };
}
