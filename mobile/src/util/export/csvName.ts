const MOST_LETTERS = 40;

/** Names the place, in what every file system takes, so that one place's export doesn't pass for another's. */
export function csvName(placeName: string, lastDay: string, days: number): string {
    const words = placeName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['quietword'];
    return `${Array.from(words.join('-')).slice(0, MOST_LETTERS).join('')}-${lastDay}-${days}-days.csv`;
}
