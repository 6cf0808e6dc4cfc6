import { type Direction, isolate } from '@quietword/contract';

// Everything from Hebrew upwards, which holds every right-to-left letter and direction control.
const MAY_REORDER = /[\u0590-\uffff]/;

/** Keeps a name from reordering the sentence that it is put into. */
export function isolateValue(value: string, sentenceDirection: Direction): string {
    return sentenceDirection === 'rtl' || MAY_REORDER.test(value) ? isolate(value) : value;
}
