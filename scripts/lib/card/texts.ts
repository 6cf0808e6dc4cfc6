import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type CardTexts, englishPhrasebook, phrasebookLanguages } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { globSync } from 'tinyglobby';

import { ROOT } from '../processes';

type Texts = Record<string, string>;

const LOCALES = join(ROOT, 'mobile/src/locales');
const PHRASEBOOK = join(ROOT, 'contract/src/phrasebook');
const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(tree: object, prefix = ''): [string, string][] {
    return Object.entries(tree).flatMap(([name, value]: [string, string | object]) =>
        typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
    );
}

function read(files: string[]): Texts {
    const trees = files.filter(existsSync).map((file) => JSON.parse(readFileSync(file, 'utf8')) as object);
    return Object.fromEntries(trees.flatMap((tree) => flatten(tree)));
}

const englishTexts = (): Texts => read(globSync('en/*.json', { cwd: LOCALES, absolute: true }));
const stemOf = (key: string): string => key.replace(PLURAL, '');

/** The keys that a script can ask for: those that it spells out, and those under a prefix such as `rate.${step}`. */
export function keysUsedBy(script: string): string[] {
    const prefixes = Array.from(script.matchAll(/`(\w+\.[\w.]*)\$\{/g), ([, prefix = '']) => prefix);
    const spelled = new Set(Array.from(script.matchAll(/["'`](\w+\.[\w.]+)["'`]/g), ([, key]) => key));
    const stems = new Set(Object.keys(englishTexts()).map(stemOf));
    return [...stems].filter((key) => spelled.has(key) || prefixes.some((prefix) => key.startsWith(prefix)));
}

/** English stands in for a text that a language lacks, but not for one plural form among its others. */
function completed(english: Texts, own: Texts, keys: string[]): Texts {
    const translated = new Set(Object.keys(own).map(stemOf));
    const missing = Object.entries(english).filter(([key]) => !translated.has(stemOf(key)));
    return Object.fromEntries([...Object.entries(own), ...missing].filter(([key]) => keys.includes(stemOf(key))));
}

const phraseKeys = Object.keys(englishPhrasebook);
const serverOnly = new Set(
    Object.keys(read(['alerts', 'accounts'].map((name) => join(PHRASEBOOK, `en/${name}.json`))))
);

/** The first script names these too, but they can't come up until a guest has sent something or opened a picker. */
const NOT_AT_FIRST =
    /^(common\.errors\.(?!offline|device|too_large)|common\.problems\.(?!too_long|not_image)|card\.states\.)/;

/** The texts and phrases that go into the page itself, given its first script. */
export function keysAtFirst(script: string): string[] {
    const phrases = phraseKeys.filter((key) => /^(spot|problem|compliment)\.|^guest\.sendSomeone$/.test(key));
    return [...keysUsedBy(script).filter((key) => !NOT_AT_FIRST.test(key)), ...phrases];
}

/** Each language's share of the texts with these keys, and its phrases. */
export async function textsByLanguage(keys: string[]): Promise<Record<string, CardTexts>> {
    const english = englishTexts();
    const languages: Record<string, CardTexts> = {};
    for (const language of Object.keys(phrasebookLanguages)) {
        const phrases = Object.entries(await loadPhrasebook(language));
        languages[language] = {
            texts: completed(english, read([join(LOCALES, `${language}.json`)]), keys),
            phrasebook: Object.fromEntries(
                phrases.filter(([key]) => !serverOnly.has(key) && !serverOnly.has(stemOf(key)))
            )
        };
    }
    return languages;
}
