import { create } from 'zustand';

import { useSession } from '../account/session';
import { deviceTranslator } from './deviceTranslator';

export interface Pair {
    from: string;
    to: string;
}

/** A browser downloads a language only after a tap. */
export type Support = 'none' | 'needsTap' | 'ready';

export interface DeviceTranslator {
    support(pair: Pair): Promise<Support>;
    /** `onDownload` hears a share from 0 to 1. */
    translate(text: string, pair: Pair, onDownload: (share: number) => void): Promise<string>;
}

type Translation =
    { status: 'working'; downloaded: number } | { status: 'failed' } | { status: 'shown' | 'setAside'; text: string };

export const useSupport = create<Partial<Record<string, Support>>>(() => ({}));
/** Keyed by text, so a recycled row never shows another's translation. Kept in memory only. */
export const useTranslations = create<Partial<Record<string, Translation>>>(() => ({}));

useSession.subscribe((session, previous) => {
    if (session.number !== previous.number) useTranslations.setState({}, true);
});

export function keyOf({ from, to }: Pair, text = ''): string {
    return `${from}>${to}:${text}`;
}

export async function checkSupport(pair: Pair): Promise<void> {
    if (useSupport.getState()[keyOf(pair)]) return;
    useSupport.setState({ [keyOf(pair)]: 'none' });
    // A browser rejects a tag that it can't read.
    useSupport.setState({ [keyOf(pair)]: await deviceTranslator.support(pair).catch((): Support => 'none') });
}

/** Shows the translation, making it first if need be, or goes back to the original. */
export async function toggleTranslation(text: string, pair: Pair): Promise<void> {
    const key = keyOf(pair, text);
    const set = (translation: Translation): void => useTranslations.setState({ [key]: translation });
    const held = useTranslations.getState()[key];
    if (held?.status === 'working') return;
    if (held && held.status !== 'failed')
        return set({ ...held, status: held.status === 'shown' ? 'setAside' : 'shown' });

    set({ status: 'working', downloaded: 0 });
    try {
        const translated = await deviceTranslator.translate(text, pair, (downloaded) =>
            set({ status: 'working', downloaded })
        );
        set({ status: 'shown', text: translated });
        useSupport.setState({ [keyOf(pair)]: 'ready' });
    } catch {
        set({ status: 'failed' });
    }
}
