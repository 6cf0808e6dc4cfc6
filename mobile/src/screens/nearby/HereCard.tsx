import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Button from '@components/Button';
import Chip from '@components/Chip';
import ChipGroup from '@components/ChipGroup';
import StarPicker from '@components/StarPicker';
import Text from '@components/Text';

import { goTo } from '@util/navigation/navigate';
import { palette, radii, space } from '@util/theme';

import { useEarlierRating } from '../rating/useEarlierRating';
import { useRatingDraft } from '../rating/useRatingDraft';

import type { Place } from '@quietword/contract';
import type { Fix } from '@util/location/presence';

export interface InRange {
    place: Place;
    fix: Fix;
}

interface HereCardProps {
    /** Nearest first. */
    inRange: [InRange, ...InRange[]];
}

/** Step 1 of rating, for the place that the user stands in. */
export default function HereCard({ inRange }: HereCardProps): ReactElement {
    const { t } = useTranslation();
    // The first guess is kept, so that a wandering fix can't swap the place under a thumb.
    const [chosenId, setChosenId] = useState(inRange[0].place.id);
    const [isChoosing, setChoosing] = useState(false);
    const { place, fix } = inRange.find((entry) => entry.place.id === chosenId) ?? inRange[0];
    const { draft, change } = useRatingDraft(place.id);
    const openEarlier = useEarlierRating(place.id);

    function rate(score: number): void {
        change({ score, fix, step: 'questions' });
        goTo('Rate', { placeId: place.id });
    }

    function choose(id: string): void {
        setChosenId(id);
        setChoosing(false);
    }

    return (
        <View style={styles.card}>
            <Text role='heading' aria-level={2} variant='heading' centered>
                {t('nearby.youAreAt', { name: place.name })}
            </Text>
            {openEarlier ? (
                <>
                    <Text centered>{t('common.errors.already_rated')}</Text>
                    <Button kind='outlined' label={t('thanks.openChat')} onPress={openEarlier} />
                </>
            ) : (
                <>
                    <Text centered>{t('rate.score')}</Text>
                    <StarPicker label={t('rate.score')} size={38} value={draft.score} onChange={rate} />
                </>
            )}
            {inRange.length > 1 && !isChoosing && (
                <Button kind='plain' label={t('nearby.elsewhere')} onPress={() => setChoosing(true)} />
            )}
            {isChoosing && (
                <ChipGroup role='radiogroup' label={t('nearby.elsewhere')}>
                    {inRange.map(({ place: { id, name } }) => (
                        <Chip
                            key={id}
                            role='radio'
                            label={name}
                            selected={id === place.id}
                            onPress={() => choose(id)}
                        />
                    ))}
                </ChipGroup>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: 'center',
        gap: space.xs,
        padding: space.m,
        borderRadius: radii.card,
        backgroundColor: palette.accentWash
    }
});
