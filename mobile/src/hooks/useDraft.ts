import { useCallback } from 'react';

import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import { errorText } from '@util/language/errorTexts';
import { showToast } from '@util/toast';

/** State that survives Back and a restart, per account. Saving `undefined` removes it. */
export function useDraft<Draft>(key: string): [Draft | undefined, (draft: Draft | undefined) => void] {
    const { drafts } = useAccount();
    const draft = useStore(drafts.store, (all) => all[key] as Draft | undefined);
    const save = useCallback(
        (next: Draft | undefined) => void drafts.save(key, next).catch((error: unknown) => showToast(errorText(error))),
        [drafts, key]
    );
    return [draft, save];
}
