import { createFormats, type Formats } from '@util/language/formats';
import { i18n, useReaderLanguage } from '@util/language/readerLanguage';

const byLocale = new Map<string, Formats>();

export function useFormats(): Formats {
    const locale = useReaderLanguage((reader) => reader.locale);
    const formats =
        byLocale.get(locale) ?? createFormats(locale, i18n.t, () => useReaderLanguage.getState().phrasebook);
    byLocale.set(locale, formats);
    return formats;
}
