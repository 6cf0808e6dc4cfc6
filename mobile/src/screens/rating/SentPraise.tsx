import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import AlertsOffer from '@components/status/AlertsOffer';

import { goTo, leaveStack } from '@util/navigation/navigate';

import MailOffer from '../guest/MailOffer';
import EarnedReward from './EarnedReward';
import Outcome from './Outcome';
import WithheldReward from './WithheldReward';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface SentPraiseProps {
    feedback: Feedback;
}

/** Thanks for a rating that holds no problem. */
export default function SentPraise({ feedback }: SentPraiseProps): ReactElement {
    const { t } = useTranslation();
    const title = t('thanks.sent', { name: feedback.placeName });

    function openChat(): void {
        leaveStack();
        goTo('Thread', { feedbackId: feedback.id });
    }

    return (
        <Screen title={t('thanks.title')} onBack={leaveStack}>
            <ScrollBody>
                <Outcome icon='checkmark-circle' tone='resolved' title={title} text={t('thanks.sentText')} />
                <WithheldReward feedback={feedback} />
                {feedback.rewards.map((reward) => (
                    <EarnedReward key={reward.id} reward={reward} />
                ))}
                <AlertsOffer />
                {feedback.withheldReward !== 'unconfirmed' && <MailOffer />}
            </ScrollBody>
            <Footer>
                <Button label={t('thanks.openChat')} onPress={openChat} />
                <Button kind='outlined' label={t('thanks.done')} onPress={leaveStack} />
            </Footer>
        </Screen>
    );
}
