import type { Drafts } from '../storage/drafts';

const TYPED = 'message.';
const STRANDED = 'stranded.';

/** What stands in a thread's composer. */
export const messageDraftKey = (feedbackId: string): string => TYPED + feedbackId;

function keysOf(all: Record<string, unknown>, prefix: string): string[] {
    return Object.keys(all).filter((key) => key.startsWith(prefix) && all[key] !== undefined);
}

/** The drafts whose thread was deleted before they were sent, in the order they were written. */
export const strandedKeys = (all: Record<string, unknown>): string[] => keysOf(all, STRANDED).sort();

/** Whether a composer holds words, or a deleted thread has left some. */
export const hasTypedWords = (all: Record<string, unknown>): boolean =>
    keysOf(all, TYPED).length + keysOf(all, STRANDED).length > 0;

/** Every browser tab picks the same key, so the words are kept once. */
export function strandMessage(drafts: Drafts, order: number, text: string): Promise<void> {
    return drafts.save(`${STRANDED}queued.${order}`, text);
}

export async function strandComposers(drafts: Drafts, deletedIds: ReadonlySet<string>): Promise<void> {
    const all = drafts.store.getState();
    for (const key of keysOf(all, TYPED).filter((typed) => deletedIds.has(typed.slice(TYPED.length)))) {
        await drafts.save(`${STRANDED}typed.${key.slice(TYPED.length)}`, all[key]);
        await drafts.save(key, undefined);
    }
}
