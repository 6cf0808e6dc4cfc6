import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@components/images/Icon';
import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface NoticeProps {
    icon: IconName;
    text: string;
    kind?: keyof typeof KINDS;
    /** Edge to edge, as under a header. */
    banner?: boolean;
    /** Details or buttons, below the text. */
    children?: ReactNode;
}

const KINDS = {
    plain: { tone: 'text', ground: palette.wash },
    waiting: { tone: 'waiting', ground: palette.waitingWash },
    good: { tone: 'resolved', ground: palette.resolvedWash },
    bad: { tone: 'deepAccent', ground: palette.accentWash }
} as const;

export default function Notice({ icon, text, kind = 'plain', banner, children }: NoticeProps): ReactElement {
    const { tone, ground } = KINDS[kind];

    return (
        <View style={[styles.notice, banner ? styles.banner : styles.inset, { backgroundColor: ground }]}>
            <View role='status' style={styles.line}>
                <Icon name={icon} tone={tone} />
                <Text variant={banner ? 'label' : 'body'} tone={tone}>
                    {text}
                </Text>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: space.s, paddingHorizontal: space.m },
    inset: { paddingVertical: space.s, borderRadius: radii.button },
    banner: { paddingVertical: space.xs },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.s }
});
