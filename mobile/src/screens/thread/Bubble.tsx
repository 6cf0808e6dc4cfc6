import { StyleSheet, View } from 'react-native';

import UserText from '@components/text/UserText';

import { palette, radii, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface BubbleProps {
    isOwn: boolean;
    /** For screen readers, which can't tell the sides apart, and for all where the side has several writers. */
    sender: string;
    showsSender?: boolean;
    children: ReactNode;
    footer: ReactNode;
}

export default function Bubble({ isOwn, sender, showsSender, children, footer }: BubbleProps): ReactElement {
    return (
        <View style={[styles.entry, isOwn && styles.ownEntry]}>
            <UserText variant='caption' tone='muted' style={!showsSender && styles.unseen}>
                {sender}
            </UserText>
            <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>{children}</View>
            {footer}
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { alignItems: 'flex-start', gap: 2, paddingHorizontal: space.m, paddingBottom: space.xs },
    ownEntry: { alignItems: 'flex-end' },
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
    bubble: { maxWidth: '85%', paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radii.card },
    own: { backgroundColor: palette.wash, borderBottomEndRadius: space.xs },
    other: { borderWidth: 1, borderColor: palette.line, borderBottomStartRadius: space.xs }
});
