/** The card page's syntax is lowered for these. */
export const OLDEST_BROWSERS = ['safari15', 'chrome94', 'firefox125'];

// A pattern or a method that a browser lacks can't be lowered.
const AFTER_15_4 =
    /\(\?<[=!]|\bstatic ?\{|\.(toSorted|toReversed|toSpliced)\(|AbortSignal\.(timeout|any)|(Object|Map)\.groupBy|Promise\.withResolvers/;
const FROM_15_4 = /\.(findLast|findLastIndex)\(|structuredClone/;
const LACKED_BY_SAFARI = { '15': [AFTER_15_4, FROM_15_4], '15.4': [AFTER_15_4] };

/** The card page runs from Safari 15. The web app's libraries need 15.4. */
export function checkForSafari(version: keyof typeof LACKED_BY_SAFARI, name: string, script: string): void {
    const [found] = LACKED_BY_SAFARI[version].flatMap((pattern) => pattern.exec(script) ?? []);
    if (found) throw new Error(`${name} has "${found}", which Safari ${version} lacks.`);
}
