import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { joinWords } from '@quietword/client/rating/draft';
import { messageDraftKey } from '@quietword/client/thread/drafts';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useIsInFront } from '@hooks/useIsInFront';

import ErrorText from '@components/forms/ErrorText';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';

import { goTo, leaveStack } from '@util/navigation/navigate';
import { showToast } from '@util/toast';

import DiscardButton from './DiscardButton';
import Outcome from './Outcome';
import RateAgain from './RateAgain';
import UnsentWords from './UnsentWords';
import { useSendAsMessages } from './useSendAsMessages';
import { linesOf, useWords } from './useWords';

import type { FailureCode } from '@quietword/client/api/ApiError';
import type { OutgoingFeedback, Queued } from '@quietword/client/outbox/items';

interface FailedRatingProps {
    item: Queued<OutgoingFeedback>;
}

/** No second try would get past these. */
const FINAL: FailureCode[] = ['not_found', 'outside_event_dates', 'suspended', 'forbidden', 'blocked', 'already_rated'];

/** A rating or a call that was refused, or that ran out of time. Its words stay until the user lets them go. */
export default function FailedRating({ item }: FailedRatingProps): ReactElement {
    const { clientId, photoUri, failure } = item;
    const { t } = useTranslation();
    const { drafts, conversations } = useAccount();
    const { outbox } = conversations;
    const { wordsOf, verdictOf } = useWords();
    const sendAsMessages = useSendAsMessages();
    const said = item.kind === 'rating' ? item.rating : item.call;
    const code = failure?.code ?? 'internal';

    const moveToChat = useAction(async (feedbackId: string) => {
        if (item.kind === 'call') {
            await sendAsMessages(feedbackId, said, said.spotCode ?? undefined);
        } else {
            const key = messageDraftKey(feedbackId);
            const typed = drafts.store.getState()[key] as string | undefined;
            await drafts.save(key, joinWords(typed ?? '', wordsOf(said) || verdictOf(said)));
        }
        leaveStack();
        goTo('Thread', { feedbackId });
        const note = linesOf([item.kind === 'rating' && t('thanks.movedToChat'), photoUri && t('thread.noPhotos')]);
        if (note !== '') showToast(note);
        await outbox.remove(clientId);
    });

    const earlierId = useIsInFront() ? failure?.feedbackId : undefined;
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
                    title={t(item.kind === 'rating' ? 'thanks.failed' : 'call.failed')}
                    text={item.kind === 'rating' ? t(`common.errors.${code}`) : t('card.states.closed.text')}
                />
                <UnsentWords said={said} />
                <ErrorText>{moveToChat.errorText}</ErrorText>
                {item.kind === 'rating' && !FINAL.includes(code) && <RateAgain item={item} />}
                <DiscardButton onDiscard={() => outbox.remove(clientId)} />
            </ScrollBody>
        </Screen>
    );
}
