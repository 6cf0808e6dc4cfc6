import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@components/images/Icon';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    text?: string;
    /** The next step, as a button. */
    children?: ReactNode;
}

export default function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
    return (
        <View style={styles.empty}>
            <Icon name={icon} size={44} tone='muted' />
            <Text variant='button' centered style={styles.words}>
                {title}
            </Text>
            {text !== undefined && (
                <Text tone='muted' centered style={styles.words}>
                    {text}
                </Text>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.xl },
    words: { maxWidth: 360, flexShrink: 0 }
});
