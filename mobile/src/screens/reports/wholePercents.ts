/** Shares from 0 to 1 in whole percents that add up to 100. The largest remainders are rounded up. */
export function wholePercents(shares: number[]): number[] {
    const percents = shares.map((share) => Math.floor(share * 100));
    const missing = 100 - percents.reduce((total, percent) => total + percent, 0);
    const roundedUp = shares
        .map((share, index) => ({ index, remainder: (share * 100) % 1 }))
        .sort((a, b) => b.remainder - a.remainder)
        .slice(0, missing);
    return percents.map((percent, at) => (percent + Number(roundedUp.some(({ index }) => index === at))) / 100);
}
