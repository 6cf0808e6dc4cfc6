import { phrasebookLanguages } from '@quietword/contract';
import { describe, expect, test } from 'vitest';

import context from '@locales/context.json';
import coverage from '@locales/coverage.json';
import { english, loadScreenTexts } from '@locales/index';

const TRANSLATED = Object.keys(phrasebookLanguages).filter((language) => language !== 'en');
// `too_many` and `not_above_zero` are reasons, not plural forms.
const PLURAL = /(?<!\.too|_above)_(zero|one|two|few|many|other)$/;

const flat = (texts, prefix = '') =>
    Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`)
    );
const placeholders = (text) => (text.match(/{{.*?}}|[{}]/g) ?? []).sort();
const source = new Map<string, string>(flat(english));
const isUnder = (key, sections) => sections.some((section) => `${key.replace(PLURAL, '')}.`.startsWith(`${section}.`));
const isForAll = (key) => !isUnder(key, coverage.onlyInFullLanguages) || isUnder(key, coverage.exceptInAllLanguages);

test('the coverage and the context name only texts that exist', () => {
    const named = [...coverage.onlyInFullLanguages, ...coverage.exceptInAllLanguages, ...Object.keys(context)];
    expect(named.filter((name) => ![...source.keys()].some((key) => isUnder(key, [name])))).toEqual([]);
});

describe.each(TRANSLATED)('%s', (language) => {
    test('has every key, in each plural form of the language', async () => {
        const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
        const wanted = [...source.keys()]
            .filter((key) => coverage.fullLanguages.includes(language) || isForAll(key))
            .flatMap((key) => (PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : [key]));
        const keys = flat(await loadScreenTexts(language)).map(([key]) => key);
        expect(keys.sort()).toEqual([...new Set(wanted)].sort());
    });

    test('keeps every placeholder', async () => {
        for (const [key, text] of flat(await loadScreenTexts(language))) {
            // A form for one exact number may spell that number out.
            const needed = (name) => !/_(zero|one|two)$/.test(key) || !name.startsWith('{{count');
            const original = source.get(key.replace(PLURAL, '_other')) ?? '';
            expect(placeholders(text).filter(needed), key).toEqual(placeholders(original).filter(needed));
            expect(text.trim(), key).not.toBe('');
        }
    });
});
