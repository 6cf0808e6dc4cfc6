import { isPhoneBrowser } from '../device/isPhoneBrowser';

import type { View } from 'react-native';

export const handsOverBy = isPhoneBrowser && 'share' in navigator ? 'sharing' : 'selecting';

/** A phone's translation apps take shared text, and a browser offers Translate on a selection. */
export async function handOver(text: string, shownIn: View | null): Promise<typeof handsOverBy> {
    getSelection()?.selectAllChildren(shownIn as unknown as Node);
    if (handsOverBy === 'selecting') return 'selecting';
    // The selection remains for someone who closes the sheet, having no such app.
    return navigator.share({ text }).then(
        () => 'sharing',
        () => 'selecting'
    );
}
