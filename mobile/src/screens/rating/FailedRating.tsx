import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { joinWords } from '@quietword/client/rating/draft';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Stars from '@components/images/Stars';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import UserText from '@components/text/UserText';

import { goTo, leaveStack, replaceWith } from '@util/navigation/navigate';
import { photoFiles } from '@util/photos/photoFiles';
import { shrinkPhoto } from '@util/photos/shrinkPhoto';
import { palette, radii, sizes, space } from '@util/theme';
import { showToast } from '@util/toast';

import DiscardSheet from './DiscardSheet';
import Outcome from './Outcome';
import { useRatingDraft } from './useRatingDraft';
import { useWords } from './useWords';

import type { FailureCode } from '@quietword/client/api/ApiError';
import type { OutgoingRating, Queued } from '@quietword/client/outbox/items';

interface FailedRatingProps {
    item: Queued<OutgoingRating>;
}

/** No second try would get past these. */
const FINAL: FailureCode[] = ['not_found', 'outside_event_dates', 'suspended', 'forbidden', 'already_rated'];

/** A rating that the server refused, or that ran out of time. Its words stay until the user lets them go. */
export default function FailedRating({ item }: FailedRatingProps): ReactElement {
    const { clientId, rating, photoUri, failure } = item;
    const { t } = useTranslation();
    const { outbox } = useAccount().conversations;
    const { draft, change } = useRatingDraft(rating.placeId);
    const { wordsOf, offerAsMessage } = useWords();
    const words = wordsOf(rating);
    const code = failure?.code ?? 'internal';
    const [isDiscarding, setDiscarding] = useState(false);

    const rateAgain = useAction(async () => {
        const { placeId, score, answers, opinionType, phraseKeys, recommend, text = '' } = rating;
        // The outbox item's photo goes with it, so the draft gets a copy. One that can't be read must not cost the words.
        const photo =
            draft.photoUri ?? (photoUri && (await shrinkPhoto(photoFiles.addressOf(photoUri)).catch(() => null)));
        change({
            score,
            opinionType,
            recommend,
            answers: { ...answers, ...draft.answers },
            phraseKeys: [...new Set([...draft.phraseKeys, ...(phraseKeys ?? [])])],
            text: joinWords(draft.text, text),
            photoUri: photo,
            fix: null
        });
        replaceWith('Rate', { placeId });
        await outbox.remove(clientId);
    });

    const moveToChat = useAction(async (feedbackId: string) => {
        await offerAsMessage(feedbackId, rating);
        leaveStack();
        goTo('Thread', { feedbackId });
        showToast([t('thanks.movedToChat'), photoUri && t('thread.noPhotos')].filter(Boolean).join('\n'));
        await outbox.remove(clientId);
    });

    const earlierId = useIsFocused() && code === 'already_rated' ? failure?.feedbackId : undefined;
    const openEarlier = useEffectEvent(moveToChat.run);
    useEffect(() => {
        if (earlierId) openEarlier(earlierId);
    }, [earlierId]);

    return (
        <Screen title={item.placeName} onBack={leaveStack}>
            <ScrollBody>
                <Outcome
                    icon='alert-circle'
                    tone='deepAccent'
                    title={t('thanks.failed')}
                    text={t(`common.errors.${code}`)}
                />
                <View style={styles.rating}>
                    <Stars score={rating.score} size={sizes.icon} />
                    {words !== '' && <UserText selectable>{words}</UserText>}
                </View>
            </ScrollBody>
            <Footer>
                <ErrorText>{rateAgain.errorText ?? moveToChat.errorText}</ErrorText>
                {!FINAL.includes(code) && (
                    <Button label={t('thanks.rateAgain')} isBusy={rateAgain.isBusy} onPress={rateAgain.run} />
                )}
                <Button kind='plain' label={t('thanks.discard')} onPress={() => setDiscarding(true)} />
            </Footer>
            {isDiscarding && (
                <DiscardSheet onDiscard={() => outbox.remove(clientId)} onClose={() => setDiscarding(false)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    rating: { gap: space.s, padding: space.m, borderRadius: radii.card, backgroundColor: palette.wash }
});
