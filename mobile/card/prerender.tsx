import { StyleSheet } from 'react-native';

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Card, type CardTexts, type CardVisit, chooseLanguage } from '@quietword/contract';
import { renderToString } from 'preact-render-to-string';

import CardFront from '@screens/rating/CardFront';

import { openPage, PAGE_DATA_ID, type PageData, textsFile } from '@util/card/page';
import { i18n, readIn, useReaderLanguage } from '@util/language/readerLanguage.card';

import Frame from './Frame';
import Front from './Front';
import { passRefsAsProps } from './preactOptions';

import type { VNode } from 'preact';

/** Set by the build. */
declare const BUILT: {
    firstScripts: string[];
    laterScripts: string[];
    firstKeys: string[];
    textsVersion: string;
    pageIcons: PageData['icons'];
    inlineScript: string;
    styles: string;
    icon: string;
};

const { firstScripts, laterScripts, firstKeys, textsVersion, pageIcons, inlineScript, styles, icon } = BUILT;
export { inlineScript };

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const textsOf = new Map<string, CardTexts>();
const ignore = (): void => undefined;

passRefsAsProps();

function firstTextsIn(language: string, { state, place }: Card): CardTexts {
    const all =
        textsOf.get(language) ??
        (JSON.parse(readFileSync(join(__dirname, textsFile(language, textsVersion)), 'utf8')) as CardTexts);
    textsOf.set(language, all);

    const asked = place?.questions.map(({ phraseKey }) => phraseKey) ?? [];
    const wanted = new Set([...firstKeys, ...asked, `card.states.${state}.title`, `card.states.${state}.text`]);
    const pick = (texts: Record<string, string>): Record<string, string> =>
        Object.fromEntries(Object.entries(texts).filter(([key]) => wanted.has(key.replace(PLURAL_FORM, ''))));
    return { texts: pick(all.texts), phrasebook: pick(all.phrasebook) };
}

/** The card's front as a whole page. It runs to its end at once, so the stores can hold one visit at a time. */
export function render(visit: CardVisit): string {
    const { screens } = chooseLanguage(visit.chosenLanguage, visit.deviceLanguages);
    const data: PageData = {
        ...visit,
        firstTexts: firstTextsIn(screens, visit.card),
        textsVersion,
        laterScripts,
        icons: pageIcons
    };
    openPage(data);
    readIn(visit.chosenLanguage, data.firstTexts);

    const front = (
        <Frame>
            <Front card={visit.card}>
                {(place) => (
                    <CardFront place={place} spot={visit.card.spot} score={null} onScore={ignore} onCall={ignore} />
                )}
            </Front>
        </Frame>
    );
    const body = renderToString(front as VNode);
    const title = renderToString((<title>{visit.card.place?.name ?? i18n.t('common.appName')}</title>) as VNode);
    const sheet = (StyleSheet as unknown as { getSheet(): { id: string; textContent: string } }).getSheet();
    const [entry, ...imported] = firstScripts;

    // The scripts are asked for first, and the data fills the time until they start to come.
    return [
        `<!doctype html><html lang="${screens}" dir="${useReaderLanguage.getState().direction}"><head><meta charset="utf-8">`,
        '<meta name="viewport" content="width=device-width,initial-scale=1,interactive-widget=resizes-content">',
        `<script type="module" src="${entry}"></script>`,
        ...imported.map((address) => `<link rel="modulepreload" href="${address}">`),
        `${title}<meta name="robots" content="noindex"><meta name="theme-color" content="#FFFFFF">`,
        `<style id="${sheet.id}">${sheet.textContent}</style><style>${styles}</style>`,
        `<script>${inlineScript}</script><link rel="icon" href="data:image/svg+xml,${encodeURIComponent(icon)}">`,
        `</head><body><div id="root">${body}</div>`,
        `<script type="application/json" id="${PAGE_DATA_ID}">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`,
        '</body></html>'
    ].join('');
}
