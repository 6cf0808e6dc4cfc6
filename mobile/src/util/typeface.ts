/** Built into the app by the expo-font plugin. The system's fonts fill in the scripts that Inter lacks. */
export const typeface = 'Inter';

/** A length that follows the reader's text size. A phone scales text by itself. */
export const scalable = (points: number, _mostScale?: number | null): number => points;
