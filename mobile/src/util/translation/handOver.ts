import { Share, type View } from 'react-native';

export const handsOverBy: 'sharing' | 'selecting' = 'sharing';

/** Translation apps take shared text. Gives how it was handed over. */
export async function handOver(text: string, _shownIn: View | null): Promise<typeof handsOverBy> {
    await Share.share({ message: text });
    return 'sharing';
}
