import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Touchable from '@components/controls/Touchable';

import { usePreferences } from '@util/storage/preferences';
import { space } from '@util/theme';
import { handOver, handsOverBy } from '@util/translation/handOver';
import { checkSupport, keyOf, toggleTranslation, useSupport, useTranslations } from '@util/translation/translations';

import Text, { type TextProps } from './Text';
import UserText from './UserText';

import type { TextSource } from '@util/translation/operatorTranslator';

interface ForeignTextProps {
    text: string;
    from: string;
    to: string;
    /** False while `from` is only a guess. */
    isNamed: boolean;
    source?: TextSource;
    variant?: TextProps['variant'];
}

/** The device's translator comes first, then the operator's, then a hand-over to an app or the browser. */
export default function ForeignText({ text, from, to, isNamed, source, variant }: ForeignTextProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const pair = useMemo(() => ({ from, to }), [from, to]);
    const { device = 'none', operator = false } = useSupport((all) => all[keyOf(pair)]) ?? {};
    const translation = useTranslations((all) => all[keyOf(pair, text)]);
    const byOperator = operator && source !== undefined;
    const always = usePreferences(({ alwaysTranslate }) => alwaysTranslate);
    const isAutomatic = always && (device === 'ready' || byOperator);
    const frame = useRef<View>(null);
    const [selected, setSelected] = useState<string>();

    useEffect(() => void checkSupport(pair), [pair]);
    useEffect(() => {
        if (isAutomatic && !useTranslations.getState()[keyOf(pair, text)]) void toggleTranslation(text, pair, source);
    }, [isAutomatic, pair, text, source]);

    const language = isNamed ? formats.languageName(from) : null;

    function words(): [note: string | null, action: string | null] {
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
                return [
                    language ? t('translation.from', { language }) : t('translation.machine'),
                    t('translation.showOriginal')
                ];
            default:
                return [language, t('translation.translate')];
        }
    }

    const [note, action] = words();
    const shown = translation?.status === 'shown' ? translation : null;
    const canTranslate = device !== 'none' || byOperator;

    return (
        <View>
            <View ref={frame}>
                <UserText selectable language={shown ? to : isNamed ? from : undefined} variant={variant}>
                    {shown?.text ?? text}
                </UserText>
            </View>
            {shown?.attribution !== undefined && <Note>{shown.attribution}</Note>}
            {canTranslate && (
                <Action note={note} action={action} onPress={() => void toggleTranslation(text, pair, source)} />
            )}
            {shown && !always && (
                <Action
                    note={null}
                    action={t('language.always')}
                    onPress={() => usePreferences.setState({ alwaysTranslate: true })}
                />
            )}
            {(!canTranslate || translation?.status === 'failed') && (
                <Action
                    note={selected === text ? t('translation.selected') : canTranslate ? null : language}
                    action={t(
                        handsOverBy === 'sharing' || canTranslate ? 'translation.inApp' : 'translation.translate'
                    )}
                    onPress={() =>
                        void handOver(text, frame.current).then((by) =>
                            setSelected(by === 'selecting' ? text : undefined)
                        )
                    }
                />
            )}
        </View>
    );
}

function Note({ children }: { children: string }): ReactElement {
    return (
        <Text variant='caption' tone='muted'>
            {children}
        </Text>
    );
}

interface ActionProps {
    note: string | null;
    action: string | null;
    onPress: () => void;
}

function Action({ note, action, onPress }: ActionProps): ReactElement {
    return (
        <Touchable onPress={onPress} aria-busy={action === null} style={styles.action}>
            {note !== null && <Note>{note}</Note>}
            {action !== null && (
                <Text variant='label' style={styles.link}>
                    {action}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { textDecorationLine: 'underline' },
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
        marginVertical: -space.xs,
        paddingVertical: space.xs
    }
});
