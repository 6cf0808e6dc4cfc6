import { fillText, type PhrasebookLanguage, type Place, type Spot } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { call } from '../account/session';
import { dataAddressOf } from '../photos/dataAddress';
import { type Card, type CardDesign, cardMarkup, papers } from './cardMarkup';
import { printMarkup } from './printMarkup';

/** A spot, or just the address of the whole place's card. */
export type CardSource = Spot | { url: string };

export interface PrintChoices extends Pick<CardDesign, 'paper' | 'perPage'> {
    languages: PhrasebookLanguage[];
}

async function logoOf({ logoUrl }: Place): Promise<string | undefined> {
    const id = logoUrl?.split('/').at(-1);
    return id && dataAddressOf(await call('getPhoto', { params: { id } }));
}

export async function printCards(place: Place, sources: CardSource[], choices: PrintChoices): Promise<void> {
    const { languages, paper, perPage } = choices;
    const books = await Promise.all(
        languages.map(async (language) => ({ language, book: await loadPhrasebook(language) }))
    );
    const invitations = books.map(({ language, book }) => ({ language, text: book['card.invitation'] }));

    function cardOf(source: CardSource): Card {
        if (!('kind' in source)) return source;
        // The label stands large and alone, below the word for its kind in each language.
        const words = books.map(({ book }) =>
            fillText(book[`spot.${source.kind}`], { label: '' }).replace(/[:：]/, '').trim()
        );
        return { url: source.url, spot: { kind: [...new Set(words)].join(' · '), label: source.label } };
    }

    const design = { placeName: place.name, logo: await logoOf(place), invitations, paper, perPage };
    const cards = sources.map(cardOf);
    // A sheet of the whole place's card is of more use full than with one.
    const copies = cards.length === 1 && !cards[0]?.spot ? Array.from({ length: perPage }, () => cards).flat() : cards;
    await printMarkup(await cardMarkup(copies, design), papers[paper]);
}
