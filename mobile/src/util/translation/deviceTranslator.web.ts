import type { DeviceTranslator, Pair } from './translations';

interface Languages {
    sourceLanguage: string;
    targetLanguage: string;
}

/** The part of the browser's Translator API that is used here. */
declare const Translator:
    | {
          availability(languages: Languages): Promise<'unavailable' | 'downloadable' | 'downloading' | 'available'>;
          create(
              options: Languages & { monitor(download: EventTarget): void }
          ): Promise<{ translate(text: string): Promise<string>; destroy(): void }>;
      }
    | undefined;

const SUPPORT = { unavailable: 'none', downloadable: 'needsTap', downloading: 'needsTap', available: 'ready' } as const;

function languagesOf({ from, to }: Pair): Languages {
    return { sourceLanguage: from, targetLanguage: to };
}

export const deviceTranslator: DeviceTranslator = {
    support: async (pair) =>
        typeof Translator === 'undefined' ? 'none' : SUPPORT[await Translator.availability(languagesOf(pair))],

    async translate(text, pair, onDownload) {
        if (typeof Translator === 'undefined') throw new Error('This browser has no translator');
        const translator = await Translator.create({
            ...languagesOf(pair),
            monitor: (download) =>
                download.addEventListener('downloadprogress', (event) => onDownload((event as ProgressEvent).loaded))
        });
        return translator.translate(text).finally(() => translator.destroy());
    }
};
