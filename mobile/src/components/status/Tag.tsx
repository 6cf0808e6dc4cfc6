import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@components/images/Icon';
import Text, { type Tone } from '@components/text/Text';

import { sizes } from '@util/theme';

import type { ReactElement } from 'react';

interface TagProps {
    icon: IconName;
    label: string;
    tone?: Tone;
}

/** A state or a fact in a row's footer: always an icon and a word, never colour alone. */
export default function Tag({ icon, label, tone = 'muted' }: TagProps): ReactElement {
    return (
        <View style={styles.tag}>
            <Icon name={icon} size={sizes.smallIcon} tone={tone} />
            <Text variant={tone === 'muted' ? 'caption' : 'label'} tone={tone}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' }
});
