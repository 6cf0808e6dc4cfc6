import { StyleSheet, View } from 'react-native';

import Text from '@components/text/Text';

import { space } from '@util/theme';

import Chip from './Chip';
import ChipGroup from './ChipGroup';

import type { ReactElement } from 'react';

export interface Option<Value> {
    value: Value;
    label: string;
}

interface ChoiceProps<Value> {
    label: string;
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    /** As a filter: one scrolling line, and the label is for screen readers only. */
    scrolls?: boolean;
}

/** One of a few options. */
export default function Choice<Value>({ label, options, value, onChange, scrolls }: ChoiceProps<Value>): ReactElement {
    const chips = (
        <ChipGroup label={label} role='radiogroup' scrolls={scrolls}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role='radio'
                    label={option.label}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ChipGroup>
    );
    if (scrolls) return chips;

    return (
        <View style={styles.field}>
            <Text variant='caption' tone='muted'>
                {label}
            </Text>
            {chips}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs }
});
