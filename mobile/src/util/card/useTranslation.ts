import { i18n, useReaderLanguage } from '../language/readerLanguage';

/** Stands in for react-i18next on the card page. */
export function useTranslation(): { t: typeof i18n.t; i18n: typeof i18n } {
    useReaderLanguage();
    return { t: i18n.t, i18n };
}
