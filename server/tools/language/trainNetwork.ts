import { hiddenUnits, type Network, scoreOf } from '../../src/language/network';
import { type Random, shuffled } from './random';

import type { Example } from './examples';

const UNITS = 24;
const EPOCHS = 8;
const BATCH = 128;
const LEARNING_RATE = 0.01;
const SHARED_DECAY = 1e-4;
/** Each language has few rows, so its own weights are held closer to zero. */
const LANGUAGE_DECAY = 2e-4;
const NEGLIGIBLE_ERROR = 1e-4;

function networkOf(featureCount: number, languageCount: number, initial: () => number): Network {
    const row = (): number[] => Array.from({ length: UNITS }, initial);
    return {
        features: Array.from({ length: featureCount }, row),
        languages: Array.from({ length: languageCount }, () => row().fill(0)),
        output: row()
    };
}

function rowsOf({ features, languages, output }: Network): number[][] {
    return [...languages, ...features, output];
}

/** Adds the gradient of the example's softmax cross entropy. */
function addGradient(network: Network, gradient: Network, { candidates, answer, weight }: Example): void {
    const layers = candidates.map((candidate) => hiddenUnits(network, candidate));
    const scores = layers.map((units) => scoreOf(network, units));
    const best = Math.max(...scores);
    const odds = scores.map((score) => Math.exp(score - best));
    const total = odds.reduce((sum, each) => sum + each);
    candidates.forEach(({ column, features }, index) => {
        const error = (odds[index]! / total - Number(index === answer)) * weight;
        if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
        const languageRow = gradient.languages[column];
        layers[index]!.forEach((value, unit) => {
            if (value === 0) return;
            const unitError = error * network.output[unit]!;
            gradient.output[unit]! += error * value;
            if (languageRow) languageRow[unit]! += unitError;
            for (let at = 0; at < features.length; at++) gradient.features[at]![unit]! += unitError * features[at]!;
        });
    });
}

/** Adam with L2 decay, at a rate that falls to zero. */
export function trainNetwork(examples: Example[], languageCount: number, random: Random): Network {
    const featureCount = examples[0]?.candidates[0]?.features.length ?? 0;
    const zeros = (): Network => networkOf(featureCount, languageCount, () => 0);
    const network = networkOf(featureCount, languageCount, () => (random() - 0.5) / 2);
    const gradient = zeros();
    const [gradients, means, variances] = [rowsOf(gradient), rowsOf(zeros()), rowsOf(zeros())];
    const steps = EPOCHS * Math.ceil(examples.length / BATCH);
    let step = 0;
    for (let epoch = 0; epoch < EPOCHS; epoch++) {
        const order = shuffled(examples, random);
        for (let start = 0; start < order.length; start += BATCH) {
            for (const example of order.slice(start, start + BATCH)) addGradient(network, gradient, example);
            const rate = LEARNING_RATE * (1 - step++ / steps);
            rowsOf(network).forEach((weights, row) => {
                const decay = row < languageCount ? LANGUAGE_DECAY : SHARED_DECAY;
                const [slopes, mean, variance] = [gradients[row]!, means[row]!, variances[row]!];
                for (let unit = 0; unit < UNITS; unit++) {
                    const slope = slopes[unit]! / BATCH + decay * weights[unit]!;
                    mean[unit] = 0.9 * mean[unit]! + 0.1 * slope;
                    variance[unit] = 0.99 * variance[unit]! + 0.01 * slope * slope;
                    weights[unit]! -= (rate * mean[unit]!) / (Math.sqrt(variance[unit]!) + 1e-6);
                }
                slopes.fill(0);
            });
        }
    }
    return network;
}
