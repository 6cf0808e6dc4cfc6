import { useReaderLanguage } from '@util/language/readerLanguage';
import { MOST_FRAME_SCALE, sizes } from '@util/theme';

const POINTS_ALONG_TEXT = /back|forward|^send|^log-out/;

export function useIsMirrored(name: string): boolean {
    return useReaderLanguage(({ direction }) => direction === 'rtl') && POINTS_ALONG_TEXT.test(name);
}

/** The small icons stand in a line of text, and grow with it. */
export const mostScaleOf = (size: number): number => (size <= sizes.icon ? MOST_FRAME_SCALE : 1);
