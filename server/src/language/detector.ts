import { tagText } from './chooser';
import { loadEngines } from './engines';
import { unpackModel } from './model';
import weights from './weights.json';

/** Gives a text's language as a plain tag, or `und` when it has none. `hint` is the writer's language. */
export type LanguageDetector = (text: string, hint: string) => Promise<string>;

export async function loadLanguageDetector(warn: (line: string) => void): Promise<LanguageDetector> {
    const engines = await loadEngines();
    if (!engines.cld2) {
        warn(
            'Language detection runs without CLD2 and is a little less accurate. ' +
                'To add it, install a C++ compiler, make and Python, then install the dependencies again.'
        );
    }
    const model = unpackModel(weights);
    return async (text, hint) => tagText(engines, model, text, hint);
}
