import { create } from 'zustand';

import { iconShapes } from './iconShapes';

import type { CardTexts, CardVisit, PlaceDetail } from '@quietword/contract';

/** What the server writes into the card page for its script. */
export interface PageData extends CardVisit {
    /** Only those that are needed before the guest has sent. */
    firstTexts: CardTexts;
    textsVersion: string;
    laterScripts: string[];
    /** The shapes of the first script's icons. */
    icons: Record<string, string>;
}

interface Page extends PageData {
    /** The card's place, as last seen. */
    place: PlaceDetail | null;
    /** The reader owns the place, or works there. */
    isPreview: boolean;
    /** A star that was tapped before the script had come. */
    earlyScore: number | null;
}

export const PAGE_DATA_ID = 'card';

/** Filled before anything renders. */
export const usePage = create<Page>(() => ({}) as Page);

export function openPage(data: PageData): void {
    Object.assign(iconShapes, data.icons);
    usePage.setState({ ...data, place: data.card.place, isPreview: false, earlyScore: null });
}

export const textsFile = (language: string, version: string): string => `${language}-${version}.json`;
