import type { Point } from './projection';

export type LabelSide = 'east' | 'west' | 'south' | 'north';

interface Box extends Point {
    width: number;
    height: number;
}

export interface Label extends Box {
    side: LabelSide;
}

const HEIGHT = 18;
const DOT_WIDTH = 30;
const WIDEST = 130;
const LATIN_LETTER_WIDTH = 7.5;
const OTHER_LETTER_WIDTH = 12;

function overlap(a: Box, b: Box): boolean {
    return Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;
}

/** An estimate from above, since text can't be measured before it is laid out. */
function widthOf(name: string): number {
    const widths = [...name].map((letter) => (letter < '\u2e80' ? LATIN_LETTER_WIDTH : OTHER_LETTER_WIDTH));
    return Math.min(
        WIDEST,
        widths.reduce<number>((sum, width) => sum + width, LATIN_LETTER_WIDTH)
    );
}

function choicesFor({ x, y }: Point, width: number): Label[] {
    const [across, down] = [(DOT_WIDTH + width) / 2, (DOT_WIDTH + HEIGHT) / 2];
    const size = { width, height: HEIGHT };
    return [
        { ...size, side: 'east', x: x + across, y },
        { ...size, side: 'west', x: x - across, y },
        { ...size, side: 'south', x, y: y + down },
        { ...size, side: 'north', x, y: y - down }
    ];
}

/**
 * A place for each dot's name, where it covers no dot, no earlier name and nothing `taken`, and stays in the view.
 * All points are middles, in pixels from the middle of the view.
 */
export function placeLabels(
    dots: (Point & { name?: string })[],
    view: Pick<Box, 'width' | 'height'>,
    taken: Box[] = []
): (Label | undefined)[] {
    // A hair narrower, so that a name may touch its own dot.
    const boxes = [...taken, ...dots.map(({ x, y }) => ({ x, y, width: DOT_WIDTH - 1, height: DOT_WIDTH - 1 }))];
    const fits = (label: Label): boolean =>
        2 * Math.abs(label.x) + label.width <= view.width &&
        2 * Math.abs(label.y) + label.height <= view.height &&
        !boxes.some((box) => overlap(box, label));

    return dots.map((dot) => {
        const label = dot.name === undefined ? undefined : choicesFor(dot, widthOf(dot.name)).find(fits);
        if (label) boxes.push(label);
        return label;
    });
}
