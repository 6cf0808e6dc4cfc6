import { useAccount } from '@providers/AccountProvider';

import { changesFrom } from '@util/typed/changes';

import { useDraft } from './useDraft';

export interface Edits<Fields> {
    fields: Fields;
    hasEdits: boolean;
    change: (change: Partial<Fields>) => void;
    discard: () => void;
}

/** A form over saved values. Only what was edited is kept as a draft, so the other fields follow the server. */
export function useEdits<Fields extends object>(key: string, saved: Fields): Edits<Fields> {
    const { drafts } = useAccount();
    const [edited, keep] = useDraft<Partial<Fields>>(key);

    return {
        fields: { ...saved, ...edited },
        hasEdits: edited !== undefined,
        change(change) {
            // A change may come late, as a position does, and must not undo what was typed since.
            const latest = drafts.store.getState()[key] as Partial<Fields> | undefined;
            const next = changesFrom(saved, { ...saved, ...latest, ...change });
            keep(Object.keys(next).length > 0 ? next : undefined);
        },
        discard: () => keep(undefined)
    };
}
