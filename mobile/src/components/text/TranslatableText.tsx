import { type ReactElement, useEffect, useMemo } from 'react';

import { StyleSheet, View } from 'react-native';

import { isForeign, phraseText, writtenLanguage } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Touchable from '@components/controls/Touchable';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { usePreferences } from '@util/storage/preferences';
import { space } from '@util/theme';
import { checkSupport, keyOf, toggleTranslation, useSupport, useTranslations } from '@util/translation/translations';

import Text, { type TextProps } from './Text';
import UserText from './UserText';

interface TranslatableTextProps {
    text: string;
    language: string;
    /** A known key is shown from the reader's phrasebook, and needs no translation. */
    phraseKey?: string | null;
    phraseValue?: number | null;
    variant?: TextProps['variant'];
}

/** Someone's words, with the device's translation on offer. It holds a button, so keep it out of pressable rows. */
export default function TranslatableText({
    text,
    language,
    phraseKey,
    phraseValue,
    variant
}: TranslatableTextProps): ReactElement {
    const reader = useReaderLanguage();

    const phrase = phraseText(reader.phrasebook, reader.locale, phraseKey ?? '', phraseValue);
    if (phrase !== null) return <UserText variant={variant}>{phrase}</UserText>;
    if (isForeign(language, reader.language))
        return <ForeignText text={text} from={writtenLanguage(language)} to={reader.language} variant={variant} />;
    return (
        <UserText language={language} variant={variant}>
            {text}
        </UserText>
    );
}

type ForeignTextProps = Pick<TranslatableTextProps, 'text' | 'variant'> & { from: string; to: string };

function ForeignText({ text, from, to, variant }: ForeignTextProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const pair = useMemo(() => ({ from, to }), [from, to]);
    const support = useSupport((all) => all[keyOf(pair)] ?? 'none');
    const translation = useTranslations((all) => all[keyOf(pair, text)]);
    const isAutomatic = usePreferences(({ alwaysTranslate }) => alwaysTranslate) && support === 'ready';

    useEffect(() => void checkSupport(pair), [pair]);
    useEffect(() => {
        if (isAutomatic && !useTranslations.getState()[keyOf(pair, text)]) void toggleTranslation(text, pair);
    }, [isAutomatic, pair, text]);

    function words(): [note: string, action: string | null] {
        const language = formats.languageName(from) ?? '';
        switch (translation?.status) {
            case 'working': {
                const { downloaded } = translation;
                const isDownloading = downloaded > 0 && downloaded < 1;
                return [
                    isDownloading
                        ? t('translation.downloading', { percent: formats.percent(downloaded) })
                        : t('translation.working'),
                    null
                ];
            }
            case 'failed':
                return [t('translation.failed'), t('common.retry')];
            case 'shown':
                return [t('translation.from', { language }), t('translation.showOriginal')];
            default:
                return [language, t('translation.translate')];
        }
    }

    const [note, action] = words();
    const isShown = translation?.status === 'shown';

    return (
        <View>
            <UserText language={isShown ? to : from} variant={variant}>
                {isShown ? translation.text : text}
            </UserText>
            {support === 'none' ? (
                <Text variant='caption' tone='muted'>
                    {note}
                </Text>
            ) : (
                <Touchable
                    onPress={() => void toggleTranslation(text, pair)}
                    aria-busy={action === null}
                    style={styles.action}
                >
                    <Text variant='caption' tone='muted'>
                        {note}
                    </Text>
                    {action !== null && (
                        <Text variant='label' tone='deepAccent'>
                            {action}
                        </Text>
                    )}
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Thumb-sized, while it takes up little more than its line.
    action: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        justifyContent: 'flex-start',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        columnGap: space.s,
        marginVertical: -space.s,
        paddingVertical: space.s
    }
});
