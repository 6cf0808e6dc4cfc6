import { type ReactElement, useEffect, useRef } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useSpoken } from '@hooks/useSpoken';

import Icon from '@components/images/Icon';
import Text, { type Tone } from '@components/text/Text';

import { focusOn } from '@util/accessibility/focusOn';
import { palette, radii, space } from '@util/theme';

import type { Feedback } from '@quietword/contract';

interface ProgressProps {
    feedback: Feedback;
    takesFocus: boolean;
}

/** What has become of a problem so far: sent, seen, answered. */
export default function Progress({ feedback, takesFocus }: ProgressProps): ReactElement {
    const { t } = useTranslation();
    const view = useRef<View>(null);
    const { placeName: name, state, ownerReadSeq, takenBy, firstReplyAt } = feedback;
    const isAnswered = firstReplyAt !== null;
    const isSeen = isAnswered || state === 'seen' || ownerReadSeq > 0 || takenBy !== null;
    const stages = [
        { isDone: true, text: t('thanks.sent', { name }) },
        { isDone: isSeen, text: t(isSeen ? 'progress.seen' : 'progress.unseen') },
        { isDone: isAnswered, text: t(isAnswered ? 'progress.answered' : 'progress.unanswered') }
    ];
    useSpoken(stages.filter(({ isDone }) => isDone).at(-1)?.text ?? '');

    useEffect(() => {
        if (takesFocus && view.current) focusOn(view.current);
    }, [takesFocus]);

    return (
        <View ref={view} accessible role='status' tabIndex={-1} style={styles.progress}>
            {stages.map(({ isDone, text }, at) => {
                const tone = toneOf(isDone, stages[at - 1]?.isDone);
                return (
                    <View key={at} style={styles.stage}>
                        <Icon name={isDone ? 'checkmark' : 'time-outline'} tone={tone} />
                        <Text variant={isDone ? 'name' : 'body'} tone={tone}>
                            {text}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

/** Only the stage that is next is waited for. */
function toneOf(isDone: boolean, isNext = false): Tone {
    if (isDone) return 'text';
    return isNext ? 'waiting' : 'muted';
}

const styles = StyleSheet.create({
    progress: {
        gap: space.xs,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        borderRadius: radii.button,
        backgroundColor: palette.wash,
        outlineStyle: 'solid',
        outlineWidth: 0
    },
    stage: { flexDirection: 'row', alignItems: 'center', gap: space.s }
});
