import { english } from './en';

import type { PhrasebookLanguage } from '@quietword/contract';

export { english };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

// Spelled out, because Metro splits only on a literal path.
const loaders: Record<PhrasebookLanguage, () => Promise<{ default: object }>> = {
    af: () => import('./af.json'),
    am: () => import('./am.json'),
    ar: () => import('./ar.json'),
    az: () => import('./az.json'),
    be: () => import('./be.json'),
    bg: () => import('./bg.json'),
    bn: () => import('./bn.json'),
    ca: () => import('./ca.json'),
    cs: () => import('./cs.json'),
    da: () => import('./da.json'),
    de: () => import('./de.json'),
    el: () => import('./el.json'),
    en: async () => ({ default: english }),
    es: () => import('./es.json'),
    et: () => import('./et.json'),
    fa: () => import('./fa.json'),
    fi: () => import('./fi.json'),
    fr: () => import('./fr.json'),
    gu: () => import('./gu.json'),
    ha: () => import('./ha.json'),
    he: () => import('./he.json'),
    hi: () => import('./hi.json'),
    hr: () => import('./hr.json'),
    hu: () => import('./hu.json'),
    hy: () => import('./hy.json'),
    id: () => import('./id.json'),
    is: () => import('./is.json'),
    it: () => import('./it.json'),
    ja: () => import('./ja.json'),
    jv: () => import('./jv.json'),
    ka: () => import('./ka.json'),
    kk: () => import('./kk.json'),
    km: () => import('./km.json'),
    kn: () => import('./kn.json'),
    ko: () => import('./ko.json'),
    lt: () => import('./lt.json'),
    lv: () => import('./lv.json'),
    mk: () => import('./mk.json'),
    ml: () => import('./ml.json'),
    mr: () => import('./mr.json'),
    ms: () => import('./ms.json'),
    my: () => import('./my.json'),
    nb: () => import('./nb.json'),
    ne: () => import('./ne.json'),
    nl: () => import('./nl.json'),
    or: () => import('./or.json'),
    pa: () => import('./pa.json'),
    pl: () => import('./pl.json'),
    pt: () => import('./pt.json'),
    ro: () => import('./ro.json'),
    ru: () => import('./ru.json'),
    si: () => import('./si.json'),
    sk: () => import('./sk.json'),
    sl: () => import('./sl.json'),
    sq: () => import('./sq.json'),
    sr: () => import('./sr.json'),
    sv: () => import('./sv.json'),
    sw: () => import('./sw.json'),
    ta: () => import('./ta.json'),
    te: () => import('./te.json'),
    th: () => import('./th.json'),
    tl: () => import('./tl.json'),
    tr: () => import('./tr.json'),
    uk: () => import('./uk.json'),
    ur: () => import('./ur.json'),
    uz: () => import('./uz.json'),
    vi: () => import('./vi.json'),
    yo: () => import('./yo.json'),
    'zh-Hans': () => import('./zh-Hans.json'),
    'zh-Hant': () => import('./zh-Hant.json')
};

export async function loadScreenTexts(language: PhrasebookLanguage): Promise<object> {
    return (await loaders[language]()).default;
}
