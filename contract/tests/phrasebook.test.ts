import { describe, expect, it } from 'vitest';

import { englishPhrasebook } from '../src/phrasebook/keys';
import { phrasebookLanguages } from '../src/phrasebook/languageNames';
import { loadPhrasebook } from '../src/phrasebook/load';

const translatedLanguages = Object.keys(phrasebookLanguages).filter((language) => language !== 'en');

/** The placeholders and the product's name in each phrase, which no translation may change. */
const fixedParts = (book) =>
    Object.entries(book).map(([key, phrase]) => [key, (phrase.match(/\{+[^{}]*\}+|Quietword/g) ?? []).sort()]);

describe('the phrasebook', () => {
    it('has at least 60 translations', () => {
        expect(translatedLanguages.length).toBeGreaterThanOrEqual(60);
    });

    describe.each(Object.keys(phrasebookLanguages))('in %s', (language) => {
        it('loads from its own file', async () => {
            const file =
                language === 'en'
                    ? { default: englishPhrasebook }
                    : await import(`../src/phrasebook/languages/${language}.json`);
            expect(await loadPhrasebook(language)).toEqual(file.default);
        });

        it('has exactly the English keys, in order, with their placeholders', async () => {
            expect(fixedParts(await loadPhrasebook(language))).toEqual(fixedParts(englishPhrasebook));
        });

        it('has no empty phrase', async () => {
            const phrases = Object.entries(await loadPhrasebook(language));
            expect(phrases.filter(([, phrase]) => phrase.trim() === '')).toEqual([]);
        });
    });

    it.each(translatedLanguages)('leaves no phrase in English in %s', async (language) => {
        const phrases = Object.entries(await loadPhrasebook(language));
        expect(phrases.filter(([key, phrase]) => phrase === englishPhrasebook[key])).toEqual([]);
    });

    it.each([
        ['de-AT', 'de'],
        ['zh-TW', 'zh-Hant'],
        ['zh-CN', 'zh-Hans'],
        ['iw', 'he'],
        ['no', 'nb'],
        ['fil', 'tl']
    ])('gives a reader of %s the book for %s', async (tag, language) => {
        expect(await loadPhrasebook(tag)).toBe(await loadPhrasebook(language));
    });

    it.each(['xx-YY', 'und', ''])('falls back to English for the unknown tag "%s"', async (tag) => {
        expect(await loadPhrasebook(tag)).toBe(englishPhrasebook);
    });
});
