import '@util/language/intlPolyfills';

import { Platform, Share } from 'react-native';

import { phrasebookLanguages } from '@quietword/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import TranslatableText from '@components/text/TranslatableText';

import { applyLanguage, i18n, useReaderLanguage } from '@util/language/readerLanguage';
import { usePreferences } from '@util/storage/preferences';
import { useSupport, useTranslations } from '@util/translation/translations';

let mockHasTranslator: boolean;
const mockTranslateTask = jest.fn(async (_options: object) => ({ translatedTexts: 'Cold soup' }));
// The native side only, so that the package's own handling of options is part of the test.
jest.mock('expo-translate-text/build/ExpoTranslateTextModule', () => ({
    translateTask: (options: object) => mockTranslateTask(options),
    TranslationError: Error
}));
jest.mock('expo', () => {
    const actual = jest.requireActual('expo');
    return {
        ...actual,
        requireOptionalNativeModule: (name: string) =>
            name === 'ExpoTranslateText' ? mockHasTranslator : actual.requireOptionalNativeModule(name)
    };
});

beforeEach(() => {
    mockHasTranslator = true;
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '18.1' : 34);
    useSupport.setState({}, true);
    useTranslations.setState({}, true);
    usePreferences.setState({ alwaysTranslate: false });
});

test('a translation is marked, the original is one tap away, and a failure can be tried again', async () => {
    mockTranslateTask.mockRejectedValueOnce(new Error('No network for the download'));
    render(<TranslatableText text='Sopa fría' language='es' />);

    fireEvent.press(await screen.findByText('Translate'));
    fireEvent.press(await screen.findByText('Try again'));
    await screen.findByText('Cold soup');
    screen.getByText(/Translated from: .?Spanish/);
    expect(screen.queryByText('powered by Google Translate') !== null).toBe(Platform.OS === 'android');
    fireEvent.press(screen.getByText('Show original'));
    await screen.findByText('Sopa fría');
    // Strictly, since Android's side refuses an option that is `undefined`.
    expect(mockTranslateTask.mock.lastCall?.[0]).toStrictEqual({
        input: 'Sopa fría',
        sourceLangCode: 'es',
        targetLangCode: 'en',
        preferredStrategy: 'highFidelity',
        requiresWifi: false,
        requireCharging: false
    });
});

test('"Always translate" needs no tap, and a recycled row drops the translation', async () => {
    usePreferences.setState({ alwaysTranslate: true });
    render(<TranslatableText text='Sopa fría' language='es' />);
    await screen.findByText('Cold soup');

    screen.rerender(<TranslatableText text='Lovely' language='en' />);
    screen.getByText('Lovely');
    expect(screen.queryByRole('button')).toBeNull();
});

test('without a translator the language is named, and one tap shares the text', async () => {
    mockHasTranslator = false;
    render(<TranslatableText text='Sopa fría' language='es' />);
    await screen.findByText('Spanish');
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    fireEvent.press(screen.getByText('Translate in another app'));
    expect(share).toHaveBeenCalledWith({ message: 'Sopa fría' });
});

test.each([
    ['OK', 'ja'],
    ['Table 5', 'th'],
    ['Hi Anna', 'ts']
])('"%s", tagged %s, has no label and no button', (text, language) => {
    render(<TranslatableText text={text} language={language} />);
    screen.getByText(text);
    expect(screen.queryByRole('button')).toBeNull();
});

test("a known phrase comes from the reader's phrasebook", () => {
    render(<TranslatableText text='Tienes un mensaje' language='es' phraseKey='notice.message' />);
    screen.getByText('You have a new message.');
    expect(screen.queryByText('Spanish')).toBeNull();
});

test("Persian mirrors, and an owner's English text keeps its order there", async () => {
    await act(() => applyLanguage('fa'));
    expect(useReaderLanguage.getState().direction).toBe('rtl');
    expect(i18n.t('reports.noRatings')).toBe('\u2066No ratings in this period.\u2069');
    await act(() => applyLanguage('en'));
    expect(i18n.t('reports.noRatings')).toBe('No ratings in this period.');
});

test.each(Object.keys(phrasebookLanguages))("the phone's polyfill has the plural rules of %s", (language) => {
    expect(Intl.PluralRules.supportedLocalesOf(language)).toHaveLength(1);
});
