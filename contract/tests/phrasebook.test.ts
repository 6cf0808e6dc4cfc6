import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
    chooseLanguage,
    englishPhrasebook,
    englishPhrases,
    languageInput,
    phrasebookLanguages,
    phraseText,
    spotText
} from '../src';
import { loadPhrasebook } from '../src/phrasebook/load';

const translatedLanguages = Object.keys(phrasebookLanguages).filter((language) => language !== 'en');

const FORM = /_(zero|one|two|few|many|other)$/;

/** The placeholders and the product's name, which no translation may change. A form for one number may spell it out. */
const fixedParts = (key, phrase) =>
    (phrase.match(/\{+[^{}]*\}+|Quietword/g) ?? [])
        .filter((part) => !(/_(zero|one|two)$/.test(key) && part === '{{count}}'))
        .sort();

describe('the phrasebook', () => {
    it('is in 70 languages', () => expect(translatedLanguages).toHaveLength(69));

    describe.each(translatedLanguages)('in %s', (language) => {
        const readFile = async (): Promise<Record<string, string>> =>
            (await import(`../src/phrasebook/languages/${language}.json`)).default;

        it('loads from its own file', async () => {
            expect(await loadPhrasebook(language)).toMatchObject(await readFile());
        });

        it('has exactly the English keys, in each of its plural forms', async () => {
            const forms = new Intl.PluralRules(language)
                .resolvedOptions()
                .pluralCategories.filter((form) => form !== 'other');
            const wanted = Object.keys(englishPhrases).flatMap((key) =>
                key.endsWith('_one') ? forms.map((form) => key.replace(FORM, `_${form}`)) : key
            );
            expect(Object.keys(await readFile()).sort()).toEqual(wanted.sort());
        });

        it('keeps the placeholders, and leaves no phrase empty or in English', async () => {
            for (const [key, phrase] of Object.entries(await readFile())) {
                const english = englishPhrases[key] ?? englishPhrases[key.replace(FORM, '')] ?? '';
                expect(fixedParts(key, phrase), key).toEqual(fixedParts(key, english));
                expect(phrase.trim(), key).not.toBe('');
                // Many languages share a word, such as "gluten" or "Table".
                if (/\w \w/.test(english)) expect(phrase, key).not.toBe(english);
            }
        });
    });

    it.each([
        ['de-AT', 'de'],
        ['zh-TW', 'zh-Hant'],
        ['zh-CN', 'zh-Hans'],
        ['iw', 'he'],
        ['no', 'nb'],
        ['fil', 'tl'],
        ['pa-Arab', 'ur'],
        ['pa-Guru-IN', 'pa'],
        ['sr-Latn-RS', 'hr'],
        ['sr-RS', 'sr'],
        ['yue', 'zh-Hant'],
        ['yue-Hans', 'zh-Hans']
    ])('gives a reader of %s the book for %s', async (tag, language) => {
        expect(await loadPhrasebook(tag)).toBe(await loadPhrasebook(language));
    });

    it.each(['xx-YY', 'und', '', 'C'])('falls back to English for the unknown tag "%s"', async (tag) => {
        expect(await loadPhrasebook(tag)).toBe(englishPhrasebook);
    });
});

describe('a phrase', () => {
    it.each([
        ['reply.inMinutes', 1, 'It will take about 1 minute.'],
        ['reply.inMinutes', 10, 'It will take about 10 minutes.'],
        ['reply.inMinutes', null, 'It will take about … minutes.'],
        ['guest.inRoom', 1204, "I'm in room 1204."],
        ['guest.checkOutAt', 14, 'May I check out at 14:00?'],
        ['guest.checkOutAt', 24, 'May I check out at …?'],
        ['allergy.peanuts', null, 'I have an allergy: peanuts'],
        ['constructor', null, null]
    ])('%s with %s reads %j', (key, value, text) =>
        expect(phraseText(englishPhrasebook, 'en-GB', key, value)).toBe(text)
    );

    it("takes the plural form of its reader's language", () => {
        const book = {
            ...englishPhrasebook,
            'guest.waited_one': 'one',
            'guest.waited_few': 'few',
            'guest.waited_many': 'many'
        };
        expect([21, 3, 11].map((count) => phraseText(book, 'ru', 'guest.waited', count))).toEqual([
            'one',
            'few',
            'many'
        ]);
    });

    it("keeps a spot's label as it was typed", () => {
        expect(spotText(englishPhrasebook, { kind: 'room', label: '$& {{n}}' })).toBe('Room \u2068$& {{n}}\u2069');
    });
});

describe("a reader's language", () => {
    it.each([
        [null, ['de-AT'], { language: 'de', screens: 'de', locale: 'de-AT', direction: 'ltr' }],
        [null, ['cy-GB', 'fr-CA'], { language: 'cy', screens: 'fr', locale: 'fr-CA' }],
        [null, ['C'], { language: 'en', screens: 'en', locale: 'en' }],
        [null, ['en_US@posix'], { language: 'en', locale: 'en-US' }],
        [null, ['pa-Arab-PK'], { language: 'pa-Arab-PK', screens: 'ur', locale: 'ur', direction: 'rtl' }],
        [null, ['sr-Latn'], { language: 'sr-Latn', screens: 'hr' }],
        ['sr', ['sr-Latn'], { language: 'sr', screens: 'sr', locale: 'sr' }],
        [null, ['yue-HK'], { language: 'zh-Hant', screens: 'zh-Hant', locale: 'zh-Hant' }],
        ['fa', ['en-US'], { language: 'fa', screens: 'fa', locale: 'fa', direction: 'rtl' }]
    ])('with the choice %s on a device with %j', (chosen, tags, reader) => {
        expect(chooseLanguage(chosen, tags)).toMatchObject(reader);
    });

    it('is one that the server and Intl take, whatever the device says', () => {
        const tag = fc.oneof(fc.string(), fc.stringMatching(/^(en|de|zh|sr|xx)([-_][a-zA-Z0-9]{0,5}){0,3}$/));
        fc.assert(
            fc.property(fc.array(tag), (tags) => {
                const { language, locale } = chooseLanguage(null, tags);
                expect(languageInput.parse(language)).toBe(language);
                expect(Intl.getCanonicalLocales(locale)).toHaveLength(1);
            }),
            { seed: 5, numRuns: 500 }
        );
    });
});
