import { DAY_MS, LANGUAGE_COOKIE } from '@quietword/contract';

import { usePage } from '@util/card/page';
import { labelPage } from '@util/language/directionProps';
import { applyLanguage, useReaderLanguage } from '@util/language/readerLanguage.card';
import { usePreferences } from '@util/storage/preferences';

const KEPT_SECONDS = (365 * DAY_MS) / 1000;

function tellServer(language: string | null): void {
    document.cookie = `${LANGUAGE_COOKIE}=${language ?? ''};path=/;samesite=lax;max-age=${language ? KEPT_SECONDS : 0}`;
}

/** Keeps the page, and the next card that this browser opens, in the language that its reader chose. */
export async function followLanguage(): Promise<void> {
    useReaderLanguage.subscribe(({ direction, screens }) => labelPage(direction, screens));
    await usePreferences.persist.rehydrate();
    usePreferences.subscribe(({ language }, before) => {
        if (language === before.language) return;
        tellServer(language);
        // Or a reload would bring back the address's own language.
        history.replaceState(history.state, '', location.pathname);
    });

    // A choice that was made in the web app is news to the server.
    const { language } = usePreferences.getState();
    tellServer(language);
    const isAskedFor = new URLSearchParams(location.search).has('lang');
    if (!isAskedFor && language !== usePage.getState().chosenLanguage)
        await applyLanguage(language).catch(console.warn);
}
