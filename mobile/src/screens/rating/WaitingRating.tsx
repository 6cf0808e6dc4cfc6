import { isUrgentPhrase } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAfter } from '@hooks/useAfter';
import { useIsOffline } from '@hooks/useIsOffline';

import Button from '@components/controls/Button';
import EmergencyNote from '@components/language/EmergencyNote';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';

import { leaveStack } from '@util/navigation/navigate';

import DiscardButton from './DiscardButton';
import Outcome from './Outcome';
import UnsentWords from './UnsentWords';

import type { OutgoingFeedback, Queued } from '@quietword/client/outbox/items';
import type { ReactElement } from 'react';

interface WaitingRatingProps {
    item: Queued<OutgoingFeedback>;
}

/** After this long, "Sending" gives way to saying that the rating is safe and will go by itself. */
const SLOW_AFTER_MS = 4000;

/** A rating or a call that is still in the outbox, where it can be read and withdrawn. */
export default function WaitingRating({ item }: WaitingRatingProps): ReactElement {
    const { t } = useTranslation();
    const { outbox } = useAccount().conversations;
    const isOffline = useIsOffline();
    const isHeldUp = useAfter(SLOW_AFTER_MS) || isOffline;
    const said = item.kind === 'rating' ? item.rating : item.call;
    const text = t(item.kind === 'rating' ? 'thanks.queuedText' : 'call.queuedText');

    return (
        <Screen title={item.placeName} onBack={leaveStack}>
            <ScrollBody>
                {isHeldUp ? (
                    <Outcome icon='time-outline' tone='waiting' title={t('thanks.queued')} text={text} />
                ) : (
                    <Outcome icon='paper-plane-outline' tone='muted' title={t('thanks.sending')} />
                )}
                {said.phraseKeys?.some(isUrgentPhrase) && <EmergencyNote />}
                <UnsentWords said={said} />
                <DiscardButton onDiscard={() => outbox.remove(item.clientId)} />
            </ScrollBody>
            <Footer>
                <Button kind='outlined' label={t('thanks.done')} onPress={leaveStack} />
            </Footer>
        </Screen>
    );
}
