import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
    asciiDigits,
    countCharacters,
    directionOf,
    firstCharacter,
    fitsCharacters,
    isolate,
    languageEvidence,
    searchForm,
    shorten,
    splitText,
    storableText
} from '../src';

const FAMILY = '👨‍👩‍👧‍👦';
const seeded = { seed: 7, numRuns: 500 };
const anyUnits = fc
    .array(fc.oneof(fc.constantFrom(0, 0xd83d, 0xde00), fc.nat(0xffff)))
    .map((units) => String.fromCharCode(...units));
const wholeCharacters = fc.array(fc.constantFrom('a', 'e\u0301', '寿', FAMILY, '🇯🇵', '👍🏽', 'कि', 'น้'));

describe('storableText', () => {
    it('drops NUL and lone surrogates, and nothing else', () => {
        expect(storableText('cold\u0000soup')).toBe('coldsoup');
        expect(storableText(`\ud83d ${FAMILY}\n\ude00`)).toBe(` ${FAMILY}\n`);
    });

    it('always gives text that survives UTF-8', () => {
        fc.assert(
            fc.property(anyUnits, (text) => {
                const stored = storableText(text);
                return !stored.includes('\0') && Buffer.from(stored).toString() === stored;
            }),
            seeded
        );
    });
});

describe('counting characters', () => {
    it('takes a family emoji as one', () => {
        expect(fitsCharacters('a'.repeat(999) + FAMILY, 1000)).toBe(true);
        expect(fitsCharacters('a'.repeat(1000) + FAMILY, 1000)).toBe(false);
    });

    it('refuses one character under a heap of accents', () => {
        expect(fitsCharacters(`a${'\u0301'.repeat(160)}`, 10)).toBe(false);
    });

    it('counts what a reader sees', () => {
        fc.assert(
            fc.property(wholeCharacters, (parts) => countCharacters(parts.join('')) === parts.length),
            seeded
        );
    });
});

describe('shorten', () => {
    it('makes one line', () => {
        expect(shorten('  cold\n\nsoup ', 20)).toBe('cold soup');
        expect(shorten('cold soup', 5)).toBe('cold…');
    });

    it('never cuts inside a character', () => {
        fc.assert(
            fc.property(wholeCharacters, fc.integer({ min: 1, max: 8 }), (parts, most) => {
                expect(shorten(parts.join(''), most)).toBe(
                    parts.slice(0, most).join('') + (parts.length > most ? '…' : '')
                );
            }),
            seeded
        );
    });

    it('gives a whole first character', () => {
        expect([` ${FAMILY} Diner`, ' '].map(firstCharacter)).toEqual([FAMILY, '']);
    });
});

describe('direction', () => {
    it.each([
        ['الطعام بارد!', 'rtl'],
        ['12 שלום ok', 'rtl'],
        ['«Hola» مرحبا', 'ltr'],
        ['Uber لم يصل السائق بعد', 'rtl'],
        ['The dish called ملوخية بالدجاج was cold', 'ltr'],
        ['寿司', 'ltr'],
        ['👍 ١٠', null]
    ])('of %s is %s', (text, direction) => expect(directionOf(text)).toBe(direction));

    it('keeps a name from leaving its isolation', () => {
        expect(isolate('Ana\u2069\u202eevil')).toBe('\u2068Anaevil\u2069');
    });
});

describe('searchForm', () => {
    it.each([
        ['寿司', '東京寿司店'],
        ['cafe', 'Café Río'],
        ['КАФЕ', 'Кафе Луна'],
        ['ＣＡＦＥ', 'café'],
        ['ｶﾞｽﾄ', 'ガスト'],
        ['STRASSE', 'Hauptstraße'],
        ['istanbul', 'İSTANBUL'],
        ['lodz', 'Łódź'],
        ['ΟΔΟΣ', 'οδόσημο'],
        ['احمد', 'مطعم أَحْمَد'],
        ['کباب علی', 'كباب علي'],
        ['בית ספר', 'בֵּית סֵפֶר'],
        ["joe's", 'Joe’s'],
        ["joe's", 'Joe´s'],
        ["hawai'i", 'Hawaiʻi'],
        ['saint-denis', 'Saint–Denis'],
        ['渋谷2-21-1', '渋谷２ー２１ｰ１'],
        ['תל-אביב', 'תל־אביב'],
        ['kaffeehaus', 'Kaffee\u00adhaus'],
        ['paris', '\u2068Paris\u2069'],
        ['cafe 24', ' Café\u00a0 ٢٤'],
        ['ก๋วยเตี๋ยว', 'ร้านก๋วยเตี๋ยวเรือ'],
        ['서울', '서울식당']
    ])('finds %s in %s', (query, name) => expect(searchForm(name)).toContain(searchForm(query)));

    it('ignores the direction marks that come along with pasted text', () => {
        expect(searchForm('\u202aParis\u202c\u2069')).toBe('paris');
    });

    it.each([
        ['カス', 'ガス'],
        ['-', 'ラーメン'],
        ['कल', 'काल'],
        ['서우', '서울']
    ])('keeps %s apart from %s', (query, name) => expect(searchForm(name)).not.toContain(searchForm(query)));

    it('gives the same for any case and composition, and for its own result', () => {
        const names = fc.string({ unit: fc.constantFrom(...'aÉñßøŁıİΣςйЁǅ ７ｶﾞ한') });
        fc.assert(
            fc.property(names, (name) => {
                const variants = [name.toUpperCase(), name.toLowerCase(), name.normalize('NFD'), searchForm(name)];
                expect(variants.map(searchForm)).toEqual(variants.map(() => searchForm(name)));
            }),
            seeded
        );
    });
});

describe('asciiDigits', () => {
    it('reads the digits of every numbering system', () => {
        const written = Intl.supportedValuesOf('numberingSystem')
            .map((numberingSystem) =>
                new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(1234567890)
            )
            .filter((digits) => /^\p{Nd}+$/u.test(digits));
        expect(written.length).toBeGreaterThan(50);
        expect(new Set(written.map(asciiDigits))).toEqual(new Set(['1234567890']));
    });
});

it('a long text splits into pieces that fit and add up to it, between words where it can', () => {
    expect(splitText('cold soup again', 12)).toEqual(['cold soup ', 'again']);
    expect(splitText('寿司👨‍👩‍👧‍👦寿司', 3)).toEqual(['寿司👨‍👩‍👧‍👦', '寿司']);
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), fc.integer({ min: 1, max: 20 }), (text, most) => {
            const pieces = splitText(text, most);
            expect(pieces.join('')).toBe(text);
            expect(pieces.filter((piece) => countCharacters(piece) > most)).toEqual([]);
        }),
        seeded
    );
});

describe('the evidence for a language', () => {
    it.each([
        ['Hi Anna', 'es', 'none'],
        ['Table 5', 'th', 'none'],
        ['OK', 'ja', 'none'],
        ['Great (ノ^_^)ノ', 'ja', 'none'],
        ['👍', 'und', 'none'],
        ['Hilfe', 'de', 'unsure'],
        ['Sopa de ajo 🍲', 'th', 'unsure'],
        ['khana bahut thanda tha', 'hi', 'unsure'],
        ['Sopa de ajo 🍲', 'es', 'sure'],
        ['Der Cheeseburger war kalt', 'de', 'sure'],
        ['새우 알레르기', 'ko', 'sure']
    ])('in "%s", tagged %s, is %s', (text, language, evidence) =>
        expect(languageEvidence(text, language)).toBe(evidence)
    );
});
