import { Platform } from 'react-native';

import { requireOptionalNativeModule } from 'expo';
import pLimit from 'p-limit';

import type { DeviceTranslator } from './translations';

// The module can't be asked what it translates. docs/phones.md says where these come from.
const APPLE = 'ar de en es fr hi id it ja ko nl pl pt ru th tr uk vi zh-Hans zh-Hant'.split(' ');
const ML_KIT = (
    'af ar be bg bn ca cs cy da de el en eo es et fa fi fr ga gl gu he hi hr ht hu id is it ja ka kn ko ' +
    'lt lv mk mr ms mt nl no pl pt ro ru sk sl sq sv sw ta te th tl tr uk ur vi zh'
).split(' ');
const ML_KIT_CODES: Record<string, string> = { nb: 'no', 'zh-Hans': 'zh', 'zh-Hant': 'zh' };
const FIRST_IOS = 18;

const isIos = Platform.OS === 'ios';
const codeOf = (language: string): string => (isIos ? language : (ML_KIT_CODES[language] ?? language));

// iOS refuses a translation while another runs.
const inTurn = pLimit(1);

export const deviceTranslator: DeviceTranslator = {
    attribution: isIos ? undefined : 'powered by Google Translate',

    async support({ from, to }) {
        if (isIos && parseInt(String(Platform.Version), 10) < FIRST_IOS) return 'none';
        if (!requireOptionalNativeModule('ExpoTranslateText')) return 'none';
        const [source, target] = [codeOf(from), codeOf(to)];
        const known = isIos ? APPLE : ML_KIT;
        return source !== target && known.includes(source) && known.includes(target) ? 'ready' : 'none';
    },

    // Neither system reports a download's progress to the app. iOS shows its own sheet.
    translate: (text, { from, to }) =>
        inTurn(async () => {
            // Importing it throws in a build without its native side.
            const { onTranslateTask } = await import('expo-translate-text');
            const result = await onTranslateTask({
                input: text,
                sourceLangCode: codeOf(from),
                targetLangCode: codeOf(to),
                // The module passes each option on, and its Kotlin side takes no `undefined` in a map.
                preferredStrategy: 'highFidelity',
                requiresWifi: false,
                requireCharging: false
            });
            return String(result.translatedTexts);
        })
};
