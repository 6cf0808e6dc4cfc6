/** Declared by the stylesheet that index.html links, one file per script. */
export const typeface = '"Inter Variable", system-ui, sans-serif';

const POINTS_PER_REM = 16;

/** A browser's text size reaches only lengths in `rem`, which React Native's types don't know. */
export function scalable(points: number, mostScale?: number | null): number {
    const length = `${points / POINTS_PER_REM}rem`;
    return (mostScale ? `min(${length}, ${points * mostScale}px)` : length) as unknown as number;
}
