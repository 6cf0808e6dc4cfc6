import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { opinionTypes, textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Chip from '@components/Chip';
import ChipGroup from '@components/ChipGroup';
import Choice from '@components/Choice';
import IconButton from '@components/IconButton';
import Text from '@components/Text';

import { type Opinion, opinionTypeOf, phrasesFor } from '@util/rating/draft';
import { space } from '@util/theme';

import LimitedText from './LimitedText';

interface OpinionFieldsProps {
    opinion: Opinion;
    onChange: (changes: Partial<Opinion>) => void;
}

const PHRASES_AT_FIRST = 5;

export default function OpinionFields({ opinion, onChange }: OpinionFieldsProps): ReactElement {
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
            <Choice
                label={t('rate.opinionType')}
                options={opinionTypes.map((value) => ({ value, label: t(`common.opinionTypes.${value}`) }))}
                value={opinionTypeOf(opinion)}
                onChange={(opinionType) => onChange({ opinionType })}
            />
            <View style={styles.phrases}>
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
                    {!showsAll && (
                        <IconButton
                            icon='ellipsis-horizontal'
                            label={t('rate.morePhrases')}
                            onPress={() => setShowsAll(true)}
                        />
                    )}
                </ChipGroup>
            </View>
            <LimitedText
                label={t('rate.text')}
                value={opinion.text}
                onChangeText={(text) => onChange({ text })}
                limit={textLimits.feedback}
                multiline
            />
        </>
    );
}

const styles = StyleSheet.create({
    phrases: { gap: space.xs }
});
