import { StyleSheet, View } from 'react-native';

import { editKey } from '@quietword/client/rating/draft';
import { useTranslation } from 'react-i18next';

import { useDraft } from '@hooks/useDraft';

import Button from '@components/controls/Button';
import Notice from '@components/status/Notice';

import { goTo } from '@util/navigation/navigate';
import { space } from '@util/theme';

import MailOffer from '../guest/MailOffer';
import Progress from './Progress';
import WithheldReward from './WithheldReward';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface AfterSendingProps {
    feedback: Feedback;
    /** On Thanks, where it is the news of the screen. */
    isFresh?: boolean;
}

/** What a guest's thread says under their feedback: how far a problem has come, and what is left for them to do. */
export default function AfterSending({ feedback, isFresh = false }: AfterSendingProps): ReactElement {
    const { t } = useTranslation();
    const { id: feedbackId, isProblem, firstReplyAt, state } = feedback;
    const [edit] = useDraft(editKey(feedbackId));
    const awaitsReply = isProblem && firstReplyAt === null && state !== 'resolved';

    return (
        <View style={styles.notes}>
            {(isFresh || awaitsReply) && <Progress feedback={feedback} takesFocus={isFresh} />}
            <WithheldReward feedback={feedback} />
            {awaitsReply && feedback.withheldReward !== 'unconfirmed' && <MailOffer />}
            {edit !== undefined && (
                <Notice kind='waiting' icon='create-outline' text={t('editFeedback.unsaved')}>
                    <Button
                        kind='outlined'
                        label={t('editFeedback.show')}
                        onPress={() => goTo('EditFeedback', { feedbackId })}
                    />
                </Notice>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notes: { gap: space.s }
});
