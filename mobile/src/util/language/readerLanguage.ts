import { chooseLanguage, type Direction, englishPhrasebook, type Phrasebook } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';
import { getLocales } from 'expo-localization';
import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import { english, loadScreenTexts } from '@locales/index';

import { isolateValue } from './isolateValue';

interface ReaderLanguage {
    /** What the user reads and writes: phrases, pushes and translations come in it. */
    language: string;
    /** The screens' language, with the device's region when it is the device's own. It formats numbers and dates. */
    locale: string;
    direction: Direction;
    phrasebook: Phrasebook;
}

export const useReaderLanguage = create<ReaderLanguage>(() => ({
    language: 'en',
    locale: 'en',
    direction: 'ltr',
    phrasebook: englishPhrasebook
}));

/** An English text that stands in for a missing one keeps its own order in a mirrored screen. */
const englishInOrder: PostProcessorModule = {
    type: 'postProcessor',
    name: 'englishInOrder',
    process: (text, _key, { i18nResolved }) =>
        (i18nResolved as { usedLng: string }).usedLng === 'en' && useReaderLanguage.getState().direction === 'rtl'
            ? `\u2066${text}\u2069`
            : text
};

export const i18n = createInstance();
void i18n
    .use(initReactI18next)
    .use(englishInOrder)
    .init({
        lng: 'en',
        fallbackLng: 'en',
        load: 'currentOnly',
        initAsync: false,
        postProcess: englishInOrder.name,
        postProcessPassResolved: true,
        resources: { en: { translation: english } },
        interpolation: { escape: (value) => isolateValue(value, useReaderLanguage.getState().direction) }
    });
i18n.services.formatter?.add('number', (value: number) => value.toLocaleString(useReaderLanguage.getState().locale));

let latestChoice = 0;

/** Switches to `chosen`, or to the device's language when it is null. Only that language is loaded. */
export async function applyLanguage(chosen: string | null): Promise<void> {
    const choice = ++latestChoice;
    const deviceTags = getLocales().map(({ languageTag }) => languageTag);
    const { screens, ...reader } = chooseLanguage(chosen, deviceTags);
    const [texts, phrasebook] = await Promise.all([loadScreenTexts(screens), loadPhrasebook(screens)]);
    if (choice !== latestChoice) return;
    i18n.addResourceBundle(screens, 'translation', texts);
    useReaderLanguage.setState({ ...reader, phrasebook });
    await i18n.changeLanguage(screens);
}
