import { StyleSheet, View } from 'react-native';

import { scores } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { sizes } from '@util/theme';

import Icon from './Icon';

import type { ReactElement } from 'react';

interface StarsProps {
    score: number;
    size?: number;
}

/** A given score. `StarPicker` asks for one. */
export default function Stars({ score, size = sizes.smallIcon }: StarsProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View accessible role='img' aria-label={t('common.stars', { count: score })} style={styles.stars}>
            <Icon name='star' times={score} size={size} />
            {score < scores.length && (
                <Icon name='star-outline' times={scores.length - score} size={size} tone='muted' />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stars: { flexDirection: 'row' }
});
