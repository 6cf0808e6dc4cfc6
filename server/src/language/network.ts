import type { Candidate } from './evidence';

/** One hidden layer that scores a candidate language. Every row has one weight for each hidden unit. */
export interface Network {
    /** A row for each feature. */
    features: number[][];
    /** A row for each language of the spelling table: how far the evidence can be trusted for it. */
    languages: number[][];
    output: number[];
}

export function hiddenUnits(network: Network, { column, features }: Candidate): number[] {
    const units = network.languages[column]?.slice() ?? network.output.map(() => 0);
    for (let feature = 0; feature < features.length; feature++) {
        const value = features[feature]!;
        if (value === 0) continue;
        const weights = network.features[feature]!;
        for (let unit = 0; unit < units.length; unit++) units[unit]! += value * weights[unit]!;
    }
    for (let unit = 0; unit < units.length; unit++) units[unit] = Math.max(units[unit]!, 0);
    return units;
}

export function scoreOf(network: Network, units: number[]): number {
    return units.reduce((sum, value, unit) => sum + value * network.output[unit]!, 0);
}
