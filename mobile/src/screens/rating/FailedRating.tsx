import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/Button';
import ErrorText from '@components/ErrorText';
import Footer from '@components/Footer';
import Notice from '@components/Notice';
import ScrollBody from '@components/ScrollBody';
import UserText from '@components/UserText';

import { goTo, leaveStack, replaceWith } from '@util/navigation/navigate';
import { copyPhoto } from '@util/photos/pickPhoto';
import { joinWords } from '@util/rating/draft';
import { showToast } from '@util/toast';

import Outcome from './Outcome';
import { useRatingDraft } from './useRatingDraft';
import { useWords } from './useWords';

import type { Queued, RatingParcel } from '@util/loop/outboxItems';

interface FailedRatingProps {
    item: Queued<RatingParcel>;
}

/** A rating that the server refused, or that ran out of time. Its words stay until the user lets them go. */
export default function FailedRating({ item }: FailedRatingProps): ReactElement {
    const { clientId, rating, photoUri, failure } = item;
    const { t } = useTranslation();
    const { outbox } = useAccount().loop;
    const { draft, change } = useRatingDraft(rating.placeId);
    const { wordsOf, offerAsMessage } = useWords();
    const words = wordsOf(rating);

    const rateAgain = useAction(async () => {
        const { placeId, score, answers, opinionType, phraseKeys, recommend, text = '' } = rating;
        // A photo that can't be read must not cost the words.
        const photo = draft.photoUri ?? (photoUri && (await copyPhoto(photoUri).catch(() => null)));
        change({
            step: 'score',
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

    const discard = useAction(async () => {
        leaveStack();
        await outbox.remove(clientId);
    });

    const moveToChat = useAction(async (feedbackId: string) => {
        await offerAsMessage(feedbackId, rating);
        leaveStack();
        goTo('Thread', { feedbackId });
        showToast(t(words ? 'thanks.movedToChat' : 'common.errors.already_rated'));
        await outbox.remove(clientId);
    });

    const earlierId = useIsFocused() && failure?.code === 'already_rated' ? failure.feedbackId : undefined;
    const openEarlier = useEffectEvent(moveToChat.run);
    useEffect(() => {
        if (earlierId) openEarlier(earlierId);
    }, [earlierId]);

    return (
        <>
            <ScrollBody>
                <Outcome
                    icon='alert-circle'
                    tone='deepAccent'
                    title={t('thanks.failed')}
                    text={t(`common.errors.${failure?.code ?? 'internal'}`)}
                />
                <Notice icon='chatbubble-outline' text={item.placeName}>
                    {words !== '' && <UserText selectable>{words}</UserText>}
                </Notice>
            </ScrollBody>
            <Footer>
                <ErrorText>{rateAgain.errorText ?? moveToChat.errorText}</ErrorText>
                <Button label={t('thanks.rateAgain')} isBusy={rateAgain.isBusy} onPress={rateAgain.run} />
                <Button kind='plain' label={t('thanks.discard')} onPress={discard.run} />
            </Footer>
        </>
    );
}
