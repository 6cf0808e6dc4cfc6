import { StyleSheet, View } from 'react-native';

import { scores } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { radii, space } from '@util/theme';

import Icon from './Icon';
import Touchable from './Touchable';

import type { ReactElement } from 'react';

interface StarPickerProps {
    /** The accessible name. */
    label: string;
    value: number | null;
    onChange: (score: number) => void;
    size?: number;
}

/** Each star is its own tab stop, since choosing one may move on at once. */
export default function StarPicker({ label, value, onChange, size = 32 }: StarPickerProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View role='radiogroup' aria-label={label} style={styles.stars}>
            {scores.map((score) => (
                <Touchable
                    key={score}
                    role='radio'
                    aria-label={t('common.stars', { count: score })}
                    aria-checked={score === value}
                    onPress={() => onChange(score)}
                    style={styles.star}
                >
                    <Icon name={score <= (value ?? 0) ? 'star' : 'star-outline'} size={size} tone='accent' />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stars: { flexDirection: 'row', gap: space.xs },
    star: { alignItems: 'center', justifyContent: 'center', padding: space.xs, borderRadius: radii.button }
});
