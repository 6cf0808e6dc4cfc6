import { StyleSheet, View } from 'react-native';

import { scores } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import Icon from '@components/images/Icon';

import { radii, sizes, space } from '@util/theme';

import Touchable from './Touchable';

import type { ReactElement } from 'react';

interface StarPickerProps {
    /** The accessible name. */
    label: string;
    value: number | null;
    onChange: (score: number) => void;
    /** Larger, and in the middle. */
    isOverall?: boolean;
}

/** Each star is its own tab stop, since choosing one may move on at once. */
export default function StarPicker({ label, value, onChange, isOverall }: StarPickerProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View role='radiogroup' aria-label={label} style={[styles.stars, isOverall && styles.centered]}>
            {scores.map((score) => (
                <Touchable
                    key={score}
                    role='radio'
                    aria-label={t('common.stars', { count: score })}
                    aria-checked={score === value}
                    onPress={() => onChange(score)}
                    style={[styles.star, isOverall && styles.large]}
                >
                    <Icon
                        name={score <= (value ?? 0) ? 'star' : 'star-outline'}
                        size={isOverall ? sizes.target : 32}
                        tone='accent'
                    />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stars: { flexDirection: 'row', gap: space.xs },
    centered: { justifyContent: 'center' },
    star: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
    large: { flex: 1, maxWidth: sizes.target + space.m, paddingVertical: space.xs }
});
