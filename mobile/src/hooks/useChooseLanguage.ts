import { ApiError } from '@quietword/client/api/ApiError';

import { applyLanguage } from '@util/language/readerLanguage';
import { usePreferences } from '@util/storage/preferences';

import { useAction } from './useAction';

/** Switches to a language and remembers it. Null follows the device. */
export function useChooseLanguage(): (language: string | null) => void {
    return useAction(
        async (language: string | null) => {
            // The web app has to fetch a language.
            await applyLanguage(language).catch(() => Promise.reject(new ApiError('offline')));
            usePreferences.setState({ language });
        },
        { toastsErrors: true }
    ).run;
}
