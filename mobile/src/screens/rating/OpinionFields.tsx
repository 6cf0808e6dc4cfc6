import { type ReactElement, type ReactNode, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Opinion, opinionTypeOf, phrasesFor } from '@quietword/client/rating/draft';
import { opinionTypes, textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import IconButton from '@components/controls/IconButton';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import LimitedText from './LimitedText';

interface OpinionFieldsProps {
    opinion: Opinion;
    onChange: (changes: Partial<Opinion>) => void;
    /** The photo. */
    children: ReactNode;
}

const PHRASES_AT_FIRST = 5;

export default function OpinionFields({ opinion, onChange, children }: OpinionFieldsProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const [showsAll, setShowsAll] = useState(false);
    const { phraseKeys } = opinion;

    const offered = phrasesFor(opinion.score).filter(
        (key, index) => showsAll || index < PHRASES_AT_FIRST || phraseKeys.includes(key)
    );
    const toggle = (key: string): void =>
        onChange({
            phraseKeys: phraseKeys.includes(key) ? phraseKeys.filter((held) => held !== key) : [...phraseKeys, key]
        });

    return (
        <>
            <View style={styles.field}>
                <Text variant='caption' tone='muted'>
                    {t('rate.opinionType')}
                </Text>
                <ChipGroup role='radiogroup' label={t('rate.opinionType')}>
                    {opinionTypes.map((opinionType) => (
                        <View key={opinionType} style={styles.half}>
                            <Chip
                                role='radio'
                                label={t(`common.opinionTypes.${opinionType}`)}
                                selected={opinionType === opinionTypeOf(opinion)}
                                onPress={() => onChange({ opinionType })}
                            />
                        </View>
                    ))}
                </ChipGroup>
            </View>
            <View style={styles.field}>
                <LimitedText
                    label={t('rate.text')}
                    placeholder={t('rate.textHint')}
                    value={opinion.text}
                    onChangeText={(text) => onChange({ text })}
                    limit={textLimits.feedback}
                    multiline
                    style={styles.words}
                />
                {children}
            </View>
            <View style={styles.field}>
                <Text variant='caption' tone='muted'>
                    {t('rate.phrases')}
                </Text>
                <ChipGroup label={t('rate.phrases')}>
                    {offered.map((key) => (
                        <Chip
                            key={key}
                            role='checkbox'
                            label={phrase(key)}
                            selected={phraseKeys.includes(key)}
                            onPress={() => toggle(key)}
                        />
                    ))}
                    <IconButton
                        icon={showsAll ? 'chevron-up' : 'ellipsis-horizontal'}
                        label={t(showsAll ? 'rate.fewerPhrases' : 'rate.morePhrases')}
                        onPress={() => setShowsAll(!showsAll)}
                    />
                </ChipGroup>
            </View>
        </>
    );
}

/** A phone's field grows with its text by itself, and a browser's when told to. */
const growing = { fieldSizing: 'content' };

const styles = StyleSheet.create({
    field: { gap: space.xs },
    half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
    words: { ...growing, maxHeight: 240 }
});
