/** How often each language uses each run of letters. Runs are hashed, so the table holds no text. */
export interface Spelling {
    languages: string[];
    /** One row for each bucket, one column for each language. */
    counts: Uint8Array;
    /** The log probability of a run that the language never showed. */
    unseen: number[];
}

export interface Runs {
    letters: number[];
    short: number[];
    long: number[];
    words: number[];
}

export const BUCKETS = 2 ** 16;
export const SMOOTHING = 0.1;

const LONGEST_RUN = 3;
const HASH_START = 0x811c9dc5;
const GAINS = Float32Array.from({ length: 256 }, (_, count) => Math.log1p(count / SMOOTHING));

function extend(hash: number, unit: number): number {
    return Math.imul(hash ^ unit, 0x01000193);
}

function bucketOf(hash: number): number {
    return (Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 12) % BUCKETS;
}

export function runsOf(words: string[]): Runs {
    const runs: Runs = { letters: [], short: [], long: [], words: [] };
    for (const word of words) {
        const padded = ` ${word} `;
        let wordHash = 0;
        for (let start = 0; start < padded.length - 1; start++) {
            let hash = extend(HASH_START, padded.charCodeAt(start));
            wordHash = extend(wordHash, padded.charCodeAt(start));
            if (start > 0) runs.letters.push(bucketOf(hash));
            for (let size = 2; size <= LONGEST_RUN && start + size <= padded.length; size++) {
                hash = extend(hash, padded.charCodeAt(start + size - 1));
                (size === 2 ? runs.short : runs.long).push(bucketOf(hash));
            }
        }
        runs.words.push(bucketOf(wordHash));
    }
    return runs;
}

/** The naive Bayes log likelihood of the runs in each language. */
export function likelihoods({ languages, counts, unseen }: Spelling, runs: Runs): Float32Array {
    const width = languages.length;
    const buckets = runs.letters.concat(runs.short, runs.long, runs.words);
    const sums = Float32Array.from(unseen, (each) => each * buckets.length);
    for (const bucket of buckets) {
        const row = bucket * width;
        for (let column = 0; column < width; column++) sums[column]! += GAINS[counts[row + column]!]!;
    }
    return sums;
}

export function countUnseen({ languages, counts }: Spelling, buckets: number[], column: number): number {
    let unseen = 0;
    for (const bucket of buckets) if (counts[bucket * languages.length + column] === 0) unseen++;
    return unseen;
}
