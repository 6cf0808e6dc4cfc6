import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { tagText } from '../../src/language/chooser';
import { loadLanguageDetector } from '../../src/language/detector';
import { loadEngines } from '../../src/language/engines';
import { unpackModel } from '../../src/language/model';
import weights from '../../src/language/weights.json';

const detect = await loadLanguageDetector(() => {});
const engines = await loadEngines();
const model = unpackModel(weights);
const detectWithoutCld2 = async (text, hint) => tagText({ ...engines, cld2: null }, model, text, hint);

const SENTENCES = {
    ar: 'الطعام بارد والخدمة بطيئة جدا!',
    de: 'Die Suppe war kalt und niemand hat sich entschuldigt.',
    en: 'We waited an hour and nobody came to our table.',
    es: 'La sopa estaba fría y nadie nos pidió disculpas.',
    fr: "Nous avons attendu une heure et personne n'est venu.",
    he: 'המרק היה קר והשירות היה איטי',
    hi: 'खाना बहुत ठंडा था और कोई नहीं आया',
    it: 'Abbiamo aspettato un’ora e non è venuto nessuno.',
    ja: 'スープが冷たかったです',
    kn: 'ಊಟ ತಣ್ಣಗಿತ್ತು',
    ko: '음식이 너무 늦게 나왔어요',
    ne: 'खाना धेरै चिसो थियो र सेवा ढिलो थियो',
    pl: 'Czekaliśmy godzinę i nikt do nas nie podszedł.',
    ru: 'Мы ждали целый час, и никто не подошёл.',
    th: 'อาหารเย็นและบริการช้ามาก',
    tl: 'Malamig ang pagkain at ang tagal ng serbisyo.',
    tr: 'Çorba soğuktu ve kimse özür dilemedi.',
    uk: 'Ми чекали цілу годину, і ніхто не підійшов.',
    vi: 'Đồ ăn nguội và phục vụ rất chậm.',
    'zh-Hans': '我们等了一个小时，没有人过来。',
    'zh-Hant': '我們等了一個小時，沒有人過來。'
};

describe.each([
    ['as installed', detect],
    ['without CLD2', detectWithoutCld2]
])('language detection %s', (_name, tag) => {
    it.each(Object.entries(SENTENCES))('finds %s whatever the phone says', async (language, text) => {
        for (const hint of [language, 'en', 'fi', 'ja', 'se']) expect(await tag(text, hint), hint).toBe(language);
    });

    it.each([
        ['Muy rico', 'es', 'es'],
        ['THE FOOD WAS COLD', 'en', 'en'],
        ['THE FOOD WAS COLD', 'de', 'en'],
        ['THE FOOD WAS COLD', 'hi', 'en'],
        ['ＴＨＥ ＦＯＯＤ ＷＡＳ ＣＯＬＤ', 'ja', 'en'],
        ['Das Essen war kalt', 'de-AT', 'de'],
        ['Der Cheeseburger war kalt', 'de', 'de'],
        ['Maten var kald', 'no_NO', 'nb'],
        ['寿司', 'ja-JP', 'ja'],
        ['wifi が遅い', 'ja', 'ja'],
        ['見てhttps://example.com/the/menu/of/the/day高いです', 'en', 'ja'],
        [`${'👍'.repeat(900)} Die Suppe war leider kalt`, 'en', 'de']
    ])('tags case %#', async (text, hint, language) => {
        expect(await tag(text, hint)).toBe(language);
    });

    it.each(['great pizza', 'cold gyoza', 'no wifi', 'Table 4', 'thx', 'soooo goood', 'thanks Priyanka', 'menu'])(
        'keeps "%s" from an English phone English',
        async (text) => expect(await tag(text, 'en-GB')).toBe('en')
    );

    it.each(['Hi Anna', 'Hi Giovanna Rossi', 'Table 5', 'Sopa de ajo 🍲', 'Great (ノ^_^)ノ'])(
        'names no third language for "%s"',
        async (text) => {
            for (const hint of ['en', 'es', 'de']) expect([hint, 'en', 'es']).toContain(await tag(text, hint));
        }
    );

    it.each([
        ['en', 'en'],
        ['pt-BR', 'pt'],
        ['ja', 'ja'],
        ['iw', 'he'],
        ['zh-TW', 'zh-Hant'],
        ['', 'und']
    ])('gives "ok" the hint "%s"', async (hint, language) => {
        for (const text of ['ok', 'OK! 👍']) expect(await tag(text, hint)).toBe(language);
    });

    it.each([
        ['khana bahut thanda tha', 'hi'],
        ['hum ek ghante se wait kar rahe hain aur koi nahi aaya', 'hi'],
        ['el akl kan bared', 'ar'],
        ['spasibo bolshoe', 'ru']
    ])('gives "%s" in Latin letters the hint', async (text, hint) => {
        expect(await tag(text, hint)).toBe(hint);
    });

    it.each([
        ['Giitu, dat lei hui buorre', 'se'],
        ['Tanemmirt, lmakla telha aṭas', 'kab'],
        ['ᱡᱚᱢᱟᱜ ᱵᱮᱥ', 'sat']
    ])('honours the hint for "%s", in a language that no engine knows', async (text, hint) => {
        expect(await tag(text, hint)).toBe(hint);
    });

    it.each([
        ['很好吃', 'zh-TW', 'zh-Hant'],
        ['很好吃', 'zh-CN', 'zh-Hans'],
        ['服務很差', 'zh-Hans', 'zh-Hant'],
        ['服务很差', 'zh-HK', 'zh-Hans']
    ])('tells the script of %s from a %s phone', async (text, hint, language) => {
        expect(await tag(text, hint)).toBe(language);
    });

    it.each([
        '',
        ' \n',
        '👍',
        '👨‍👩‍👧‍👦 ℹ️ 🈵 1️⃣',
        '10/10!',
        '١٠',
        '№5 ™',
        ':D',
        '¯\\_(ツ)_/¯',
        '\0\ud83d',
        'https://example.com/menu?day=monday',
        'example.com',
        'guest@example.org',
        'ᱡᱚᱢᱟᱜ ᱵᱮᱥ'
    ])('finds no language in %j', async (text) => {
        expect(await tag(text, 'en')).toBe('und');
    });

    it('gives a plain tag for any text and hint', async () => {
        const texts = fc.oneof(
            fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
            fc.string({ unit: 'grapheme' }),
            fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit)) }),
            fc.lorem()
        );
        const hints = fc.oneof(fc.stringMatching(/^[a-z]{2,3}(-[A-Z]{2})?$/), fc.string(), fc.constant('constructor'));
        await fc.assert(
            fc.asyncProperty(texts, hints, async (text, hint) => {
                expect(await tag(text, hint)).toMatch(/^(?!zh$)([a-z]{2,3}|zh-Han[st])$/);
            }),
            { seed: 4, numRuns: 500 }
        );
    });
});

describe('the cost of detection', () => {
    it('leaves out the slowest engine when the hint is confirmed', () => {
        const ask = vi.fn(engines.cld3.ask);
        const watched = { ...engines, cld3: { ...engines.cld3, ask } };
        expect(tagText(watched, model, SENTENCES.de, 'de')).toBe('de');
        expect(ask).not.toHaveBeenCalled();
    });

    it('shows the engines only the start of a long text', () => {
        const ask = vi.fn(engines.fastText.ask);
        const watched = { ...engines, fastText: { ...engines.fastText, ask } };
        expect(tagText(watched, model, SENTENCES.de.repeat(1000), 'en')).toBe('de');
        expect(ask.mock.calls[0][0].length).toBeLessThanOrEqual(200);
    });
});
