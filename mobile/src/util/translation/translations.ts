import { create } from 'zustand';

import { useSession } from '../account/session';
import { deviceTranslator } from './deviceTranslator';
import { operatorTranslates, type TextSource, translateByOperator } from './operatorTranslator';

export interface Pair {
    from: string;
    to: string;
}

/** A browser downloads a language only after a tap. */
export type Support = 'none' | 'needsTap' | 'ready';

export interface DeviceTranslator {
    /** What its maker asks to have shown beside a result. */
    attribution?: string;
    support(pair: Pair): Promise<Support>;
    /** `onDownload` hears a share from 0 to 1. */
    translate(text: string, pair: Pair, onDownload: (share: number) => void): Promise<string>;
}

export type Translation =
    | { status: 'working'; downloaded: number }
    | { status: 'failed' }
    | { status: 'shown' | 'setAside'; text: string; attribution?: string };

export const useSupport = create<Partial<Record<string, { device: Support; operator: boolean }>>>(() => ({}));
/** Keyed by text, so a recycled row never shows another's translation. Kept in memory only. */
export const useTranslations = create<Partial<Record<string, Translation>>>(() => ({}));

useSession.subscribe((session, previous) => {
    if (session.number !== previous.number) useTranslations.setState({}, true);
});

export function keyOf({ from, to }: Pair, text = ''): string {
    return `${from}>${to}:${text}`;
}

/** Pairs for which the server couldn't be reached. It is asked again at the next text. */
const unanswered = new Set<string>();

export async function checkSupport(pair: Pair): Promise<void> {
    const key = keyOf(pair);
    if (useSupport.getState()[key] && !unanswered.delete(key)) return;
    useSupport.setState((all) => ({ [key]: all[key] ?? { device: 'none', operator: false } }));
    // A browser rejects a tag that it can't read.
    const device = await deviceTranslator.support(pair).catch((): Support => 'none');
    useSupport.setState({ [key]: { device, operator: false } });
    const operator = await operatorTranslates(pair).catch(() => null);
    useSupport.setState((all) => ({ [key]: { device: all[key]?.device ?? device, operator: operator === true } }));
    if (operator === null) unanswered.add(key);
}

async function translate(
    text: string,
    pair: Pair,
    source: TextSource | undefined,
    onDownload: (share: number) => void
): Promise<{ text: string; attribution?: string }> {
    const { device = 'none', operator = false } = useSupport.getState()[keyOf(pair)] ?? {};
    const byOperator = operator ? source : undefined;
    if (byOperator && device === 'none') return { text: await translateByOperator(byOperator, pair.to) };
    try {
        const translated = await deviceTranslator.translate(text, pair, onDownload);
        useSupport.setState((all) => ({
            [keyOf(pair)]: { device: 'ready', operator: all[keyOf(pair)]?.operator ?? false }
        }));
        return { text: translated, attribution: deviceTranslator.attribution };
    } catch (error) {
        if (!byOperator) throw error;
        return { text: await translateByOperator(byOperator, pair.to) };
    }
}

/** Shows the translation, making it first if need be, or goes back to the original. */
export async function toggleTranslation(text: string, pair: Pair, source?: TextSource): Promise<void> {
    const key = keyOf(pair, text);
    const set = (translation: Translation): void => useTranslations.setState({ [key]: translation });
    const held = useTranslations.getState()[key];
    if (held?.status === 'working') return;
    if (held && held.status !== 'failed')
        return set({ ...held, status: held.status === 'shown' ? 'setAside' : 'shown' });

    set({ status: 'working', downloaded: 0 });
    try {
        set({
            status: 'shown',
            ...(await translate(text, pair, source, (downloaded) => set({ status: 'working', downloaded })))
        });
    } catch {
        set({ status: 'failed' });
    }
}
