import { useEffect, useState } from 'react';

import { keepLanguageWithAccount } from '@util/account/accountLanguage';
import { restoreSession } from '@util/account/session';
import { labelPage } from '@util/language/directionProps';
import { applyLanguage, useReaderLanguage } from '@util/language/readerLanguage';
import { usePreferences } from '@util/storage/preferences';

interface StartUp {
    isReady: boolean;
    error: unknown;
    retry: () => void;
}

async function start(): Promise<void> {
    await usePreferences.persist.rehydrate();
    await Promise.all([applyLanguage(usePreferences.getState().language), restoreSession()]);
}

/** Loads the language and the stored session, which the first screen depends on. */
export function useStartUp(): StartUp {
    const [isReady, setReady] = useState(false);
    const [error, setError] = useState<unknown>(null);
    const { direction, locale } = useReaderLanguage();

    useEffect(() => {
        if (!error) start().then(() => setReady(true), setError);
    }, [error]);
    useEffect(() => (isReady ? keepLanguageWithAccount() : undefined), [isReady]);
    useEffect(() => labelPage(direction, locale), [direction, locale]);

    return { isReady, error, retry: () => setError(null) };
}
