import { withIngredientPhrases } from './ingredients';
import { englishPhrasebook, englishPhrases, type Phrasebook } from './keys';
import { type PhrasebookLanguage, phrasebookLanguageOf } from './languageNames';

// Spelled out, because bundlers split only on a literal path.
const loaders: Record<Exclude<PhrasebookLanguage, 'en'>, () => Promise<{ default: object }>> = {
    af: () => import('./languages/af.json'),
    am: () => import('./languages/am.json'),
    ar: () => import('./languages/ar.json'),
    az: () => import('./languages/az.json'),
    be: () => import('./languages/be.json'),
    bg: () => import('./languages/bg.json'),
    bn: () => import('./languages/bn.json'),
    ca: () => import('./languages/ca.json'),
    cs: () => import('./languages/cs.json'),
    da: () => import('./languages/da.json'),
    de: () => import('./languages/de.json'),
    el: () => import('./languages/el.json'),
    es: () => import('./languages/es.json'),
    et: () => import('./languages/et.json'),
    fa: () => import('./languages/fa.json'),
    fi: () => import('./languages/fi.json'),
    fr: () => import('./languages/fr.json'),
    gu: () => import('./languages/gu.json'),
    ha: () => import('./languages/ha.json'),
    he: () => import('./languages/he.json'),
    hi: () => import('./languages/hi.json'),
    hr: () => import('./languages/hr.json'),
    hu: () => import('./languages/hu.json'),
    hy: () => import('./languages/hy.json'),
    id: () => import('./languages/id.json'),
    is: () => import('./languages/is.json'),
    it: () => import('./languages/it.json'),
    ja: () => import('./languages/ja.json'),
    jv: () => import('./languages/jv.json'),
    ka: () => import('./languages/ka.json'),
    kk: () => import('./languages/kk.json'),
    km: () => import('./languages/km.json'),
    kn: () => import('./languages/kn.json'),
    ko: () => import('./languages/ko.json'),
    lt: () => import('./languages/lt.json'),
    lv: () => import('./languages/lv.json'),
    mk: () => import('./languages/mk.json'),
    ml: () => import('./languages/ml.json'),
    mr: () => import('./languages/mr.json'),
    ms: () => import('./languages/ms.json'),
    my: () => import('./languages/my.json'),
    nb: () => import('./languages/nb.json'),
    ne: () => import('./languages/ne.json'),
    nl: () => import('./languages/nl.json'),
    or: () => import('./languages/or.json'),
    pa: () => import('./languages/pa.json'),
    pl: () => import('./languages/pl.json'),
    pt: () => import('./languages/pt.json'),
    ro: () => import('./languages/ro.json'),
    ru: () => import('./languages/ru.json'),
    si: () => import('./languages/si.json'),
    sk: () => import('./languages/sk.json'),
    sl: () => import('./languages/sl.json'),
    sq: () => import('./languages/sq.json'),
    sr: () => import('./languages/sr.json'),
    sv: () => import('./languages/sv.json'),
    sw: () => import('./languages/sw.json'),
    ta: () => import('./languages/ta.json'),
    te: () => import('./languages/te.json'),
    th: () => import('./languages/th.json'),
    tl: () => import('./languages/tl.json'),
    tr: () => import('./languages/tr.json'),
    uk: () => import('./languages/uk.json'),
    ur: () => import('./languages/ur.json'),
    uz: () => import('./languages/uz.json'),
    vi: () => import('./languages/vi.json'),
    yo: () => import('./languages/yo.json'),
    'zh-Hans': () => import('./languages/zh-Hans.json'),
    'zh-Hant': () => import('./languages/zh-Hant.json')
};

const loaded = new Map<PhrasebookLanguage, Phrasebook>([['en', englishPhrasebook]]);

/** The phrasebook for any BCP 47 tag, or English when there is none. A phrase that it lacks is in English. */
export async function loadPhrasebook(tag: string): Promise<Phrasebook> {
    const language = phrasebookLanguageOf(tag) ?? 'en';
    if (language !== 'en' && !loaded.has(language)) {
        const translated = (await loaders[language]()).default;
        loaded.set(language, withIngredientPhrases({ ...englishPhrases, ...translated }));
    }
    return loaded.get(language) ?? englishPhrasebook;
}
