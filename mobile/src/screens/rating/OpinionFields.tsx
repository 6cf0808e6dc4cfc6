import { StyleSheet, View } from 'react-native';

import { type Opinion, opinionTypeOf } from '@quietword/client/rating/draft';
import { opinionTypes, type Setting } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import PhraseFields from './PhraseFields';
import WordsField from './WordsField';

import type { ReactElement, ReactNode } from 'react';

interface OpinionFieldsProps {
    opinion: Opinion;
    setting: Setting;
    onChange: (changes: Partial<Opinion>) => void;
    /** The photo. */
    children: ReactNode;
}

export default function OpinionFields({ opinion, setting, onChange, children }: OpinionFieldsProps): ReactElement {
    const { t } = useTranslation();
    const chosenType = opinionTypeOf(opinion);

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
                                selected={opinionType === chosenType}
                                onPress={() => onChange({ opinionType })}
                            />
                        </View>
                    ))}
                </ChipGroup>
            </View>
            <PhraseFields
                setting={setting}
                isPleased={chosenType === 'praise'}
                phraseKeys={opinion.phraseKeys}
                onChange={(phraseKeys) => onChange({ phraseKeys })}
            />
            <WordsField text={opinion.text} onChange={(text) => onChange({ text })}>
                {children}
            </WordsField>
        </>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
    half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' }
});
