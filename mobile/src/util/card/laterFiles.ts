import { fetchTexts, readIn, useReaderLanguage } from '../language/readerLanguage.card';
import { usePage } from './page';

let fetched: Promise<unknown> | undefined;

async function fetchScript(address: string): Promise<void> {
    const reply = await fetch(address);
    // The server has a newer release. Drafts, the outbox and the open screen outlive a reload.
    if (reply.status === 404) location.reload();
    if (!reply.ok) throw new Error(`${address} answered ${reply.status}`);
    await reply.blob();
}

async function completeTexts(): Promise<void> {
    const { screens } = useReaderLanguage.getState();
    const texts = await fetchTexts(screens);
    if (screens === useReaderLanguage.getState().screens) readIn(usePage.getState().chosenLanguage, texts);
}

/**
 * Brings what the page left for later into the browser's cache. A browser remembers an `import()` that failed, but
 * this can be tried again.
 */
export function fetchLaterFiles(): Promise<unknown> {
    fetched ??= Promise.all([completeTexts(), ...usePage.getState().laterScripts.map(fetchScript)]).catch(
        (error: unknown) => {
            fetched = undefined;
            throw error;
        }
    );
    return fetched;
}
