import { writtenLanguage } from '@quietword/contract';

type ByteRange = [first: number, last: number];

function charactersOf(encoding: string, leads: ByteRange, trails: ByteRange[]): Set<string> {
    const bytes: number[] = [];
    for (let lead = leads[0]; lead <= leads[1]; lead++) {
        for (const [first, last] of trails) {
            for (let trail = first; trail <= last; trail++) bytes.push(lead, trail);
        }
    }
    return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)).match(/\p{sc=Han}/gu));
}

// The two national character sets list what each script writes: GB 2312, and the everyday part of Big5.
const SIMPLIFIED = charactersOf('gbk', [0xb0, 0xf7], [[0xa1, 0xfe]]);
const TRADITIONAL = charactersOf(
    'big5',
    [0xa4, 0xc6],
    [
        [0x40, 0x7e],
        [0xa1, 0xfe]
    ]
);

/** `zh-Hans` or `zh-Hant`. The hint decides where the text fits both. */
export function chineseTag(sample: string, hint: string): string {
    let lead = 0;
    for (const character of sample) lead += Number(TRADITIONAL.has(character)) - Number(SIMPLIFIED.has(character));
    if (lead !== 0) return lead > 0 ? 'zh-Hant' : 'zh-Hans';
    return writtenLanguage(hint) === 'zh-Hant' ? 'zh-Hant' : 'zh-Hans';
}
