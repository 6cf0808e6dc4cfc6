import { StyleSheet, View } from 'react-native';

import { useSpoken } from '@hooks/useSpoken';

import Icon, { type IconName } from '@components/Icon';
import Text, { type Tone } from '@components/Text';

import { space } from '@util/theme';

import type { ReactElement } from 'react';

interface OutcomeProps {
    icon: IconName;
    tone: Tone;
    title: string;
    text?: string;
}

/** Where a submitted rating stands. */
export default function Outcome({ icon, tone, title, text }: OutcomeProps): ReactElement {
    useSpoken(title);

    return (
        <View role='status' style={styles.outcome}>
            <Icon name={icon} size={72} tone={tone} />
            <Text variant='title' centered>
                {title}
            </Text>
            {text !== undefined && (
                <Text tone='muted' centered>
                    {text}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    outcome: { alignItems: 'center', gap: space.s, paddingTop: space.l }
});
