import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';

import { palette, space } from '@util/theme';

import type { Tone } from '@components/text/Text';
import type { ReactElement } from 'react';

export interface SpinnerProps {
    tone?: Tone;
    /** Takes the place of a screen's content. */
    fills?: boolean;
}

export default function Spinner({ tone = 'muted', fills }: SpinnerProps): ReactElement {
    const { t } = useTranslation();

    return <ActivityIndicator color={palette[tone]} aria-label={t('common.loading')} style={fills && styles.fills} />;
}

const styles = StyleSheet.create({
    fills: { flexGrow: 1, padding: space.xl }
});
