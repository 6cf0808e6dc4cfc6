import { countCharacters } from '@quietword/contract';
import { create } from 'qrcode';

import { palette } from '../theme';
import { typeface } from '../typeface';

export interface Card {
    url: string;
    /** Missing on the card of the whole place. `kind` is the word for it, such as "Table". */
    spot?: { kind: string; label: string };
}

export type Paper = keyof typeof papers;
export type CardsPerPage = 1 | 4;

export interface CardDesign {
    placeName: string;
    /** A data address. */
    logo?: string;
    invitations: { text: string; language: string }[];
    paper: Paper;
    perPage: CardsPerPage;
}

/** In points. */
export const papers = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } } as const;

/** Scanners need this many blank modules around a code. */
const QUIET_MODULES = 4;
/** In millimetres. Four cards and their cut marks fit both papers, inside the margins that phones' browsers force. */
const CARD = { width: 88, height: 120 };
const MARK = { gap: 1, length: 4 };
const SHEET_EDGE = MARK.gap + MARK.length;
/** As a share of the type's size. */
const CHARACTER_WIDTH = 0.62;
/** Making this many codes takes well under the time that a tap may wait. */
const CARDS_PER_SLICE = 8;

function escaped(text: string): string {
    return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function qrMarkup(url: string): string {
    const { size, data } = create(url).modules;
    const rows = Array.from({ length: size }, (_, y) =>
        Array.from(
            data
                .subarray(y * size, (y + 1) * size)
                .join('')
                .matchAll(/1+/g),
            ({ index, 0: run }) => `M${index} ${y}h${run.length}v1h-${run.length}z`
        ).join('')
    );
    const side = size + 2 * QUIET_MODULES;
    return `<svg class="qr" viewBox="${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}"><path d="${rows.join('')}"/></svg>`;
}

/** A length on a small card. A card that has a page to itself is twice the size. */
const scaled = (millimetres: number, perPage: CardsPerPage): string =>
    `${(millimetres * (perPage === 1 ? 2 : 1)).toFixed(2)}mm`;

/** The size of type at which a text takes up no more than `room`, on one line or several. */
function fitted(text: string, largest: number, room: number): number {
    // East Asian characters and emoji are about twice as wide as others.
    const width =
        countCharacters(text) + (text.match(/[\u1100-\u11ff\u2e80-\ud7ff\ud800-\udbff\uf900-\uff60]/g)?.length ?? 0);
    return Math.min(largest, room / (CHARACTER_WIDTH * width));
}

function oneCard({ url, spot }: Card, { placeName, logo, invitations, perPage }: CardDesign): string {
    const line = (name: string, text: string, attribute = ''): string =>
        `<div class="${name}" dir="auto" ${attribute}>${escaped(text)}</div>`;
    const fittedLine = (name: string, text: string, largest: number, room: number): string =>
        line(name, text, `style="font-size:${scaled(fitted(text, largest, room), perPage)}"`);
    return `<div class="card">
        <div class="head">${logo ? '<div class="logo"></div>' : ''}${fittedLine('name', placeName, 4.6, 200)}</div>
        ${spot ? `<div>${line('kind', spot.kind)}${fittedLine('label', spot.label, 15, 72)}</div>` : ''}
        <div>${invitations.map(({ text, language }) => line('invitation', text, `lang="${escaped(language)}"`)).join('')}</div>
        ${qrMarkup(url)}
        ${fittedLine('address', url.replace(/^https:\/\//, ''), 2.8, 140)}
    </div>`;
}

/** Short lines outside the cards, so that a cut that is a little off leaves nothing on them. */
function cutMarks(): string {
    const [width, height] = [2 * CARD.width, 2 * CARD.height];
    const lines = [0, 1, 2].flatMap((n) => [
        `M${n * CARD.width} ${-SHEET_EDGE}v${MARK.length}m0 ${height + 2 * MARK.gap}v${MARK.length}`,
        `M${-SHEET_EDGE} ${n * CARD.height}h${MARK.length}m${width + 2 * MARK.gap} 0h${MARK.length}`
    ]);
    const middle = `M${CARD.width - 2} ${CARD.height}h4m-2 -2v4`;
    return `<svg class="marks" viewBox="${-SHEET_EDGE} ${-SHEET_EDGE} ${width + 2 * SHEET_EDGE} ${height + 2 * SHEET_EDGE}">
        <path d="${lines.join('')}${middle}"/></svg>`;
}

// The code takes the room that the words leave.
function styleOf({ paper, perPage, logo }: CardDesign): string {
    const mm = (length: number): string => scaled(length, perPage);
    return `<style>
        @page { size: ${paper}; margin: 10mm }
        .sheet { position: relative; box-sizing: content-box; display: flex; flex-wrap: wrap; align-content: flex-start;
            width: ${2 * CARD.width}mm; height: ${2 * CARD.height}mm; margin: 0 auto; padding: ${SHEET_EDGE}mm; direction: ltr;
            break-inside: avoid; color: ${palette.text}; font-family: ${typeface}, sans-serif; line-height: 1.3;
            text-align: center; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact }
        .sheet + .sheet { break-before: page }
        .sheet .marks { position: absolute; top: 0; left: 0; width: 100%; height: 100%; stroke: ${palette.muted}; stroke-width: 0.2 }
        .sheet .card { box-sizing: border-box; display: flex; flex-direction: column; align-items: center; justify-content: center;
            gap: ${mm(2)}; width: ${mm(CARD.width)}; height: ${mm(CARD.height)}; padding: ${mm(6)} }
        .sheet .head { display: flex; flex-direction: column; align-items: center; gap: ${mm(1.5)};
            width: 100%; padding-bottom: ${mm(2.5)}; border-bottom: ${mm(0.3)} solid ${palette.line} }
        .sheet .logo { width: ${mm(40)}; height: ${mm(11)}; background: url("${logo ?? ''}") center / contain no-repeat }
        .sheet .name { font-weight: 500 }
        .sheet .kind { font-size: ${mm(3.2)}; color: ${palette.muted} }
        .sheet .label { font-weight: 700; line-height: 1.1; color: ${palette.accent} }
        .sheet .invitation { font-size: ${mm(3)}; color: ${palette.muted} }
        .sheet .invitation:first-child { font-size: ${mm(3.5)}; font-weight: 500; color: inherit }
        .sheet .qr { flex: 0 1 ${mm(52)}; width: ${mm(52)}; min-height: ${mm(26)}; margin: ${mm(-2)}; shape-rendering: crispEdges }
        .sheet .address { color: ${palette.muted} }
    </style>`;
}

/** Pages of cards, as HTML to print. */
export async function cardMarkup(cards: Card[], design: CardDesign): Promise<string> {
    const sheets: string[] = [];
    for (let at = 0; at < cards.length; at += design.perPage) {
        if (at > 0 && at % CARDS_PER_SLICE === 0) await new Promise((resolve) => setTimeout(resolve));
        const onSheet = cards.slice(at, at + design.perPage).map((card) => oneCard(card, design));
        sheets.push(`<div class="sheet">${design.perPage > 1 ? cutMarks() : ''}${onSheet.join('')}</div>`);
    }
    return styleOf(design) + sheets.join('');
}
