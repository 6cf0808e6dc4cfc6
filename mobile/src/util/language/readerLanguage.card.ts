import {
    type CardTexts,
    chooseLanguage,
    type ChosenLanguage,
    fillText,
    type Phrasebook,
    pluralText
} from '@quietword/contract';
import { create } from 'zustand';

import { textsFile, usePage } from '../card/page';
import { isolateValue } from './isolateValue';

type ReaderLanguage = ChosenLanguage & Pick<CardTexts, 'texts'> & { phrasebook: Phrasebook };

/** Filled before anything renders. */
export const useReaderLanguage = create<ReaderLanguage>(() => ({}) as ReaderLanguage);

/** What the app's texts use of i18next, which would be a fifth of the card page's weight. */
export const i18n = {
    t(this: void, key: string, values: Partial<Record<string, string | number>> = {}): string {
        const { texts, screens, locale, direction } = useReaderLanguage.getState();
        const text = typeof values.count === 'number' ? pluralText(texts, key, values.count, screens) : texts[key];
        return fillText(text ?? key, values, (value) =>
            isolateValue(typeof value === 'number' ? value.toLocaleString(locale) : value, direction)
        );
    }
};

export function readIn(chosenLanguage: string | null, { texts, phrasebook }: CardTexts): void {
    const reader = chooseLanguage(chosenLanguage, usePage.getState().deviceLanguages);
    usePage.setState({ chosenLanguage });
    useReaderLanguage.setState({ ...reader, texts, phrasebook: phrasebook as Phrasebook });
}

/** All of a language's texts for the card page. */
export async function fetchTexts(screens: string): Promise<CardTexts> {
    const reply = await fetch(`/card/${textsFile(screens, usePage.getState().textsVersion)}`);
    return (await reply.json()) as CardTexts;
}

let latestChoice = 0;

export async function applyLanguage(chosen: string | null): Promise<void> {
    const choice = ++latestChoice;
    const texts = await fetchTexts(chooseLanguage(chosen, usePage.getState().deviceLanguages).screens);
    if (choice === latestChoice) readIn(chosen, texts);
}
