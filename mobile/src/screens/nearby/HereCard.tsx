import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { type InRange, likeliest } from '@quietword/client/location/presence';
import { keepFix } from '@quietword/client/rating/keptFix';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import StarPicker from '@components/controls/StarPicker';
import Line from '@components/layout/Line';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';

import { push } from '@util/navigation/navigate';
import { palette, radii, space } from '@util/theme';

import EarlierRating from '../rating/EarlierRating';
import { useEarlierRating } from '../rating/useEarlierRating';
import { useRatingDraft } from '../rating/useRatingDraft';
import PlaceRow from './PlaceRow';

interface HereCardProps {
    /** Nearest first. */
    inRange: [InRange, ...InRange[]];
}

/** Step 1 of rating, for the place that the user stands in. */
export default function HereCard({ inRange }: HereCardProps): ReactElement {
    const { t } = useTranslation();
    const [guessedId, setGuessedId] = useState<string>();
    const [chosenId, setChosenId] = useState<string>();
    const [isChoosing, setChoosing] = useState(false);
    const guess = likeliest(inRange, guessedId);
    if (guess.place.id !== guessedId) setGuessedId(guess.place.id);

    const { place, fix } = inRange.find((entry) => entry.place.id === chosenId) ?? guess;
    const { draft, change } = useRatingDraft(place.id);
    const earlier = useEarlierRating(place.id);

    function rate(score: number | null): void {
        change({ score, fix: keepFix(fix, place), spotCode: undefined, promised: undefined });
        push('Rate', { placeId: place.id, step: 'questions' });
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
            {earlier ? (
                <EarlierRating earlier={earlier} />
            ) : (
                <>
                    <Text centered>{t('rate.score')}</Text>
                    <StarPicker isOverall label={t('rate.score')} value={draft.score} onChange={rate} />
                </>
            )}
            <Line style={styles.more}>
                {!earlier && draft.score !== null && (
                    <Button kind='plain' label={t('nearby.resume')} onPress={() => rate(draft.score)} />
                )}
                {inRange.length > 1 && (
                    <Button kind='plain' label={t('nearby.elsewhere')} onPress={() => setChoosing(true)} />
                )}
            </Line>
            {isChoosing && (
                <Sheet title={t('nearby.chooseHere')} onClose={() => setChoosing(false)}>
                    <View style={styles.rows}>
                        {inRange.map((entry) => (
                            <PlaceRow key={entry.place.id} place={entry.place} from={entry.fix} onChoose={choose} />
                        ))}
                    </View>
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: space.xs,
        padding: space.m,
        paddingBottom: space.xs,
        borderRadius: radii.card,
        backgroundColor: palette.wash
    },
    more: { justifyContent: 'center', rowGap: 0 },
    rows: { marginHorizontal: -space.m }
});
