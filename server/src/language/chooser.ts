import { NO_LANGUAGE, primaryLanguage } from '@quietword/contract';

import { chineseTag } from './chinese';
import { candidatesOf, gatherEvidence } from './evidence';
import { hiddenUnits, scoreOf } from './network';
import { sampleOf } from './sample';

import type { Engines } from './engines';
import type { Model } from './model';

/** Words like "ok", "hi" and "wifi" belong to every language. */
const FEW_PLAIN_LETTERS = /^\P{L}*(?:[a-z]\P{L}*){1,4}$/u;
const GREETING = /^(?:hi|hey|hello)(?:\P{L}+[a-z]+){1,2}\P{L}*$/u;
const LITTLE_LATIN = /^\P{L}*(?:(?=\p{L})\p{sc=Latin}\P{L}*){1,9}$/u;
// CLD2 calls most guesses reliable, and falls back on English where it finds little.
const CLD2_SURE = { confidence: 600, length: 20 };
const FASTTEXT_SURE = { alone: 0.9, withCld2: 0.5 };

/** Asks the engines from the cheapest up, and stops as soon as they confirm the hint. */
function chooseLanguage(engines: Engines, model: Model, sample: string, hint: string): string {
    if (FEW_PLAIN_LETTERS.test(sample) || GREETING.test(sample)) return hint;

    const cld2 = engines.cld2?.ask(sample);
    const cld2Agrees = cld2?.language === hint && cld2.reliable;
    if (cld2Agrees && cld2.confidence >= CLD2_SURE.confidence && sample.length >= CLD2_SURE.length) return hint;

    const fastText = engines.fastText.ask(sample);
    const enough = cld2Agrees ? FASTTEXT_SURE.withCld2 : FASTTEXT_SURE.alone;
    if (fastText[0]?.language === hint && fastText[0].confidence >= enough) return hint;

    const network = cld2 ? model.withCld2 : model.withoutCld2;
    const evidence = gatherEvidence(engines, model.spelling, sample, { cld2, fastText });
    const candidates = candidatesOf(engines, model.spelling, evidence, hint);
    const scores = candidates.map((candidate) => scoreOf(network, hiddenUnits(network, candidate)));
    const best = candidates[scores.indexOf(Math.max(...scores))]?.language ?? NO_LANGUAGE;
    if (!LITTLE_LATIN.test(sample)) return best;
    // On so little, a language can win by chance. It needs fastText, which knows how common each is, or two other votes.
    const votes = [cld2, evidence.cld3, fastText[1]].filter((guess) => guess?.language === best).length;
    return best === fastText[0]?.language || votes >= 2 ? best : hint;
}

export function tagText(engines: Engines, model: Model, text: string, hint: string): string {
    const sample = sampleOf(text);
    if (sample === '') return NO_LANGUAGE;
    const hinted = primaryLanguage(hint);
    const language = chooseLanguage(engines, model, sample, /^[a-z]{2,3}$/.test(hinted) ? hinted : NO_LANGUAGE);
    return language === 'zh' ? chineseTag(sample, hint) : language;
}
