import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@hooks/useIsWide';

import { palette, sizes } from '@util/theme';

import InboxList from './InboxList';
import { InboxFilterContext, useInboxFilter } from './useInboxFilter';

import type { ReactElement, ReactNode } from 'react';

interface InboxPanesProps {
    openId?: string;
    children: ReactNode;
}

/** Keeps the list beside the Inbox's stack in a wide window. */
export default function InboxPanes({ openId, children }: InboxPanesProps): ReactElement {
    const isWide = useIsWide();
    const filtering = useInboxFilter();

    return (
        <InboxFilterContext value={filtering}>
            <View style={styles.panes}>
                {isWide && (
                    <View style={styles.list}>
                        <InboxList openId={openId} />
                    </View>
                )}
                <View style={styles.stack}>{children}</View>
            </View>
        </InboxFilterContext>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    list: {
        width: '40%',
        maxWidth: sizes.listPane,
        borderEndWidth: StyleSheet.hairlineWidth,
        borderColor: palette.line
    },
    stack: { flex: 1 }
});
