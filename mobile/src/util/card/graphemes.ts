// Stands in for unicode-segmenter on the card page. Hermes has no segmenter, but browsers do.
const segmenter = new Intl.Segmenter();

export const graphemeSegments = (text: string): Intl.Segments => segmenter.segment(text);

export const countGraphemes = (text: string): number => [...graphemeSegments(text)].length;
