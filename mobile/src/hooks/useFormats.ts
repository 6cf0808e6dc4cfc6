import { createFormats, type Formats } from '@util/language/formats';
import { i18n, useReaderLanguage } from '@util/language/readerLanguage';

const byLocale = new Map<string, Formats>();

function formatsFor(locale: string): Formats {
    const formats = byLocale.get(locale) ?? createFormats(locale, i18n.t);
    byLocale.set(locale, formats);
    return formats;
}

export function useFormats(): Formats {
    return formatsFor(useReaderLanguage(({ locale }) => locale));
}
