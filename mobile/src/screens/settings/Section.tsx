import { StyleSheet, View } from 'react-native';

import Text from '@components/text/Text';

import { space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
    title: string;
    children: ReactNode;
}

export default function Section({ title, children }: SectionProps): ReactElement {
    return (
        <View style={styles.section}>
            <Text role='heading' variant='button'>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
