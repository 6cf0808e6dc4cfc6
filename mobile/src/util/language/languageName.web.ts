const byLocale = new Map<string, Intl.DisplayNames>();

export function languageName(tag: string, locale: string): string | null {
    const names = byLocale.get(locale) ?? new Intl.DisplayNames(locale, { type: 'language', fallback: 'none' });
    byLocale.set(locale, names);
    return names.of(tag) ?? null;
}
