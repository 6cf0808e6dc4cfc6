import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { compliments, isUrgentPhrase, likelyProblems, limits, type Setting } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import EmergencyNote from '@components/language/EmergencyNote';
import { deferred } from '@components/layout/deferred';
import Text from '@components/text/Text';

import { space } from '@util/theme';

interface PhraseFieldsProps {
    setting: Setting;
    /** Compliments are offered in place of the likeliest problems. */
    isPleased: boolean;
    phraseKeys: string[];
    onChange: (phraseKeys: string[]) => void;
}

const MorePhrases = deferred(() => import('./MorePhrases'));

/** The few phrases that suit the place, and every other one behind "Something else". */
export default function PhraseFields({ setting, isPleased, phraseKeys, onChange }: PhraseFieldsProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const [isBrowsing, setBrowsing] = useState(false);
    // One that is unticked stays in its place, so that nothing moves under the finger.
    const [everChosen, setEverChosen] = useState(phraseKeys);
    const offered = new Set([...(isPleased ? compliments : likelyProblems(setting)), ...everChosen, ...phraseKeys]);

    function toggle(key: string): void {
        setEverChosen([...everChosen, key]);
        if (phraseKeys.includes(key)) onChange(phraseKeys.filter((held) => held !== key));
        else onChange([...phraseKeys, key]);
    }

    const isFull = phraseKeys.length >= limits.phrasesPerFeedback;

    return (
        <View style={styles.field}>
            <Text variant='caption' tone='muted'>
                {isFull ? t('common.errors.limit_reached') : t('rate.phrases')}
            </Text>
            <ChipGroup label={t('rate.phrases')}>
                {[...offered]
                    .filter((key) => !isFull || phraseKeys.includes(key))
                    .map((key) => (
                        <Chip
                            key={key}
                            role='checkbox'
                            label={phrase(key)}
                            selected={phraseKeys.includes(key)}
                            onPress={() => toggle(key)}
                        />
                    ))}
                {!isFull && (
                    <Chip
                        role='button'
                        icon='add'
                        label={t(isPleased ? 'rate.aProblem' : 'rate.morePhrases')}
                        onPress={() => setBrowsing(true)}
                    />
                )}
            </ChipGroup>
            {phraseKeys.some(isUrgentPhrase) && <EmergencyNote />}
            {isBrowsing && (
                <MorePhrases setting={setting} chosen={phraseKeys} onPick={toggle} onClose={() => setBrowsing(false)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs }
});
