import { type ReactElement, useRef, useState } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import {
    type Feedback,
    guestTopics,
    isProblemPhrase,
    needsStep,
    openingTopics,
    type PhraseKey,
    type Side,
    staffTopics
} from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useCaughtFocus } from '@hooks/useCaughtFocus';
import { useIsWide } from '@hooks/useIsWide';
import { usePhrase } from '@hooks/usePhrase';

import Button from '@components/controls/Button';
import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import PhrasePicker, { type PickedPhrase } from '@components/language/PhrasePicker';

import { space } from '@util/theme';

import type { Send } from './useSend';

interface ReadyRepliesProps {
    feedback: Feedback;
    side: Side;
    suggestions: PhraseKey[];
    /** "Something else is wrong" is then the main action. */
    isScannedAgain: boolean;
    /** The height of the whole thread. */
    room: number;
    onSend: Send;
}

const SHOWN = { narrow: 3, wide: 5 };
/** With less room than this, as above a keyboard, they keep to one line. */
const ROOMY_HEIGHT = 480;
/** A guest is there to read the reply, so theirs keep to two lines on a small phone. */
const GUESTS_ROOMY_HEIGHT = 700;

/** Phrases that one tap sends, and that each side reads in their own language. */
export default function ReadyReplies(props: ReadyRepliesProps): ReactElement {
    const { feedback, side, suggestions, isScannedAgain, room, onSend } = props;
    const { t } = useTranslation();
    const phrase = usePhrase();
    const [picker, setPicker] = useState<{ isNewProblem?: boolean; startWith?: PhraseKey } | null>(null);
    const [timesSent, setTimesSent] = useState(0);
    const shown = suggestions.slice(0, useIsWide() ? SHOWN.wide : SHOWN.narrow);
    // A new line replaces the old one whole, so that no press ends on a phrase that it was not aimed at.
    const lineKey = [timesSent, ...shown].join();
    const frame = useRef<ScrollView>(null);
    useCaughtFocus(frame, lineKey);

    const setting = { placeKind: feedback.placeKind, spotKind: feedback.spot?.kind };
    const isCramped = room < ROOMY_HEIGHT;
    const isLeading = side === 'consumer' && isScannedAgain && timesSent === 0 && !isCramped;
    const scrolls = isCramped || (side === 'consumer' && room < GUESTS_ROOMY_HEIGHT);
    const isSplit = scrolls && !isCramped && !isLeading && shown.length > 0;
    const somethingElse = { label: t('thread.somethingElse'), onPress: () => setPicker({ isNewProblem: true }) };

    function send(picked: PickedPhrase): void {
        const reopen = picker?.isNewProblem || isProblemPhrase(picked.phraseKey);
        setPicker(null);
        setTimesSent(timesSent + 1);
        void onSend({ ...picked, reopen });
    }

    const replies = shown.map((phraseKey) => (
        <Chip
            key={phraseKey}
            label={phrase(phraseKey)}
            onPress={() => (needsStep(phraseKey) ? setPicker({ startWith: phraseKey }) : send({ phraseKey }))}
        />
    ));
    const others = (
        <>
            {side === 'consumer' && !isLeading && <Chip icon='alert-circle-outline' {...somethingElse} />}
            <Chip icon='ellipsis-horizontal' label={t('thread.moreReplies')} onPress={() => setPicker({})} />
        </>
    );

    return (
        <>
            <ScrollView ref={frame} tabIndex={-1} keyboardShouldPersistTaps='handled' style={styles.frame}>
                {isLeading && <Button {...somethingElse} style={styles.leading} />}
                <View key={lineKey} style={!scrolls && styles.wrapped}>
                    <ChipGroup label={t('thread.readyReplies')} scrolls={scrolls}>
                        {replies}
                        {!isSplit && others}
                    </ChipGroup>
                </View>
                {isSplit && (
                    <ChipGroup label={t('thread.moreReplies')} scrolls>
                        {others}
                    </ChipGroup>
                )}
            </ScrollView>
            {picker && (
                <PhrasePicker
                    title={t(picker.isNewProblem ? 'thread.somethingElse' : 'thread.readyReplies')}
                    topics={
                        side === 'business'
                            ? staffTopics()
                            : (picker.isNewProblem ? openingTopics : guestTopics)(setting)
                    }
                    startWith={picker.startWith}
                    onPick={send}
                    onClose={() => setPicker(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // With large text they give way to the messages, and scroll.
    frame: { flexGrow: 0, flexShrink: 1 },
    leading: { marginHorizontal: space.m, marginTop: space.xs },
    wrapped: { paddingHorizontal: space.m, paddingVertical: space.xs }
});
