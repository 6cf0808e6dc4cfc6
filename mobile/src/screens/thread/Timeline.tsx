import { type ReactElement, type ReactNode, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { type NativeScrollEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useCaughtFocus } from '@hooks/useCaughtFocus';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import CountBadge from '@components/status/CountBadge';

import { space } from '@util/theme';

import Entry from './Entry';
import RatingCard from './RatingCard';
import SteadyScroller from './SteadyScroller';
import { useSeen } from './useSeen';
import { useShownEntries } from './useShownEntries';

import type { TimelineEntry } from '@quietword/client/thread/timeline';
import type { Feedback } from '@quietword/contract';

interface TimelineProps {
    feedback: Feedback;
    entries: TimelineEntry[];
    /** Shown below the rating. */
    intro: ReactNode;
    /** Shown below the last entry. */
    children: ReactNode;
}

const NEAR_END = 150;
const NEAR_TOP = 2000;

/**
 * The rating, then what followed. It keeps to the newest message, unless the reader has scrolled back. A recycling
 * list would have to guess the height of each earlier bubble, and jump when it is wrong.
 */
export default function Timeline({ feedback, entries, intro, children }: TimelineProps): ReactElement {
    const { t } = useTranslation();
    const scroller = useRef<ScrollView>(null);
    const { shown, hasOlder, fetching, showOlder, showNewestOnly } = useShownEntries(feedback, entries);
    const [isAway, setAway] = useState(false);
    const last = entries.at(-1);
    // Until someone writes, the rating is the last word, even with a reward below it, unless that is the news.
    const hasNews = feedback.urgent || (feedback.unread && feedback.state !== 'new');
    const follows = useRef(feedback.messageCount > 0 || last?.kind === 'unsent' || hasNews);
    const lastOffset = useRef(0);
    const [keyAtOpening] = useState(last?.key);

    useSeen(feedback, entries, !isAway);

    function keepToEnd(): void {
        if (follows.current) scroller.current?.scrollToEnd({ animated: false });
    }

    function goToEnd(): void {
        follows.current = true;
        showNewestOnly();
        keepToEnd();
    }

    // Growing content also leaves the end behind, but only the reader scrolls upwards.
    function onScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
        const isNearEnd = contentSize.height - layoutMeasurement.height - y < NEAR_END;
        follows.current = isNearEnd || (follows.current && y >= lastOffset.current);
        lastOffset.current = y;
        setAway(!follows.current && feedback.messageCount > 0);
        if (hasOlder && y < NEAR_TOP && !fetching.error) showOlder();
    }

    const showNews = useEffectEvent(() => {
        if (last?.key !== keyAtOpening && (last?.kind === 'unsent' || !isAway)) follows.current = true;
        keepToEnd();
    });
    useLayoutEffect(() => showNews(), [last?.key]);

    // Try again, Delete, Unblock and the jump to the end each remove their own button.
    const failures = entries.filter((entry) => entry.kind === 'unsent' && entry.item.failure).length;
    useCaughtFocus(scroller, [failures, feedback.blockedByConsumer, feedback.blockedByOwner, isAway].join());

    return (
        <View style={styles.timeline}>
            <SteadyScroller
                scroller={scroller}
                topKey={shown[0]?.key}
                role='region'
                aria-label={t('thread.title')}
                tabIndex={0}
                onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
                scrollEventThrottle={50}
                onContentSizeChange={keepToEnd}
                onLayout={keepToEnd}
                keyboardShouldPersistTaps='handled'
            >
                <View>
                    <RatingCard feedback={feedback} />
                    {intro && <View style={styles.intro}>{intro}</View>}
                    {hasOlder && (
                        <Button kind='plain' label={t('thread.older')} isBusy={fetching.isBusy} onPress={showOlder} />
                    )}
                </View>
                {shown.map((entry) => (
                    <Entry key={entry.key} entry={entry} feedback={feedback} />
                ))}
                {children}
            </SteadyScroller>
            {isAway && (
                <View style={styles.jump}>
                    <IconButton filled tone='text' icon='arrow-down' label={t('thread.newest')} onPress={goToEnd} />
                    <CountBadge count={feedback.unreadCount} style={styles.badge} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    timeline: { flex: 1, minHeight: '28%' },
    intro: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s },
    jump: { position: 'absolute', bottom: space.s, end: space.m },
    badge: { position: 'absolute', top: -space.xs, end: -space.xs, pointerEvents: 'none' }
});
