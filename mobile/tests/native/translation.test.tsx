import { Platform } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { onTranslateTask } from 'expo-translate-text';

import TranslatableText from '@components/text/TranslatableText';

import { usePreferences } from '@util/storage/preferences';
import { useSupport } from '@util/translation/translations';

let mockHasTranslator: boolean;
jest.mock('expo-translate-text', () => ({ onTranslateTask: jest.fn(async () => ({ translatedTexts: 'Cold soup' })) }));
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
    usePreferences.setState({ alwaysTranslate: false });
});

test('a translation is marked, the original is one tap away, and a failure can be tried again', async () => {
    jest.mocked(onTranslateTask).mockRejectedValueOnce(new Error('No network for the download'));
    render(<TranslatableText text='Sopa fría' language='es' />);

    fireEvent.press(await screen.findByText('Translate'));
    fireEvent.press(await screen.findByText('Try again'));
    await screen.findByText('Cold soup');
    screen.getByText(/Translated from: .?Spanish/);
    fireEvent.press(screen.getByText('Show original'));
    await screen.findByText('Sopa fría');
    expect(onTranslateTask).toHaveBeenLastCalledWith({
        input: 'Sopa fría',
        sourceLangCode: 'es',
        targetLangCode: 'en'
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

test('without a translator the language is named, with no button', async () => {
    mockHasTranslator = false;
    render(<TranslatableText text='Sopa fría' language='es' />);
    await screen.findByText('Spanish');
    await new Promise(setImmediate);
    expect(screen.queryByRole('button')).toBeNull();
});

test("a known phrase comes from the reader's phrasebook", () => {
    render(<TranslatableText text='Tienes un mensaje' language='es' phraseKey='notice.message' />);
    screen.getByText('You have a new message.');
    expect(screen.queryByText('Spanish')).toBeNull();
});
