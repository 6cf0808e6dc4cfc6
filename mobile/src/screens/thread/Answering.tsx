import { StyleSheet, View } from 'react-native';

import { awaitsVerdict, suggestionsFor } from '@quietword/client/thread/suggestions';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import { palette, space } from '@util/theme';

import Blocked from './Blocked';
import Composer from './Composer';
import ReadyReplies from './ReadyReplies';
import TeamActions from './TeamActions';
import { useSend } from './useSend';

import type { TimelineEntry } from '@quietword/client/thread/timeline';
import type { Feedback, Side } from '@quietword/contract';
import type { ReactElement } from 'react';

interface AnsweringProps {
    feedback: Feedback;
    entries: TimelineEntry[];
    side: Side;
    spotCode: string | undefined;
    /** The height of the whole thread. */
    room: number;
}

/** The foot of a thread: all that a thumb needs to answer, or the reason why it can't. */
export default function Answering({ feedback, entries, side, spotCode, room }: AnsweringProps): ReactElement {
    const { id, blockedByConsumer, blockedByOwner, otherSideSuspended, handledAt } = feedback;
    const { t } = useTranslation();
    const phrase = usePhrase();
    const send = useSend(id, spotCode);

    if (blockedByConsumer || blockedByOwner)
        return <Blocked feedbackId={id} isBlocker={side === 'business' ? blockedByOwner : blockedByConsumer} />;
    if (otherSideSuspended) return <Notice banner icon='ban-outline' text={t('thread.suspended')} />;

    return (
        <View style={styles.foot}>
            {side === 'business' && <TeamActions feedback={feedback} />}
            {side === 'consumer' && handledAt !== null && awaitsVerdict(feedback, entries) && (
                <Text role='status' variant='name' style={styles.question}>
                    {phrase('settled.ask')}
                </Text>
            )}
            <ReadyReplies
                feedback={feedback}
                side={side}
                suggestions={suggestionsFor(feedback, entries, side)}
                isScannedAgain={spotCode !== undefined}
                room={room}
                onSend={send}
            />
            <Composer feedbackId={id} onSend={send} />
        </View>
    );
}

const styles = StyleSheet.create({
    foot: { flexShrink: 1, paddingTop: space.xs, borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
    question: { paddingHorizontal: space.m, paddingTop: space.xs }
});
