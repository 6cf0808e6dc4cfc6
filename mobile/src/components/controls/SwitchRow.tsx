import { StyleSheet, View } from 'react-native';

import { Switch } from 'react-native-paper';

import Text from '@components/text/Text';

import { layoutIn } from '@util/language/directionProps';
import { palette, sizes, space } from '@util/theme';

import type { ReactElement } from 'react';

interface SwitchRowProps {
    label: string;
    hint?: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

// react-native-web draws a mirrored switch with its thumb outside the track.
const unmirrored = layoutIn('ltr', 'en');

export default function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
    return (
        <View style={styles.row}>
            <View style={styles.words}>
                <Text variant='name'>{label}</Text>
                {hint !== undefined && (
                    <Text variant='caption' tone='muted'>
                        {hint}
                    </Text>
                )}
            </View>
            <View {...unmirrored.props} style={unmirrored.style}>
                <Switch value={value} onValueChange={onChange} aria-label={label} color={palette.text} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: sizes.target },
    words: { flex: 1 }
});
