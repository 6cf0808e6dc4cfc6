import { type ReactElement, useEffect, useRef } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useIsInFront } from '@hooks/useIsInFront';

import Text from '@components/text/Text';

import { focusOn } from '@util/accessibility/focusOn';
import { palette, radii, space } from '@util/theme';

import type { Step } from '@quietword/client/rating/draft';

interface StepHeadingProps {
    steps: Step[];
    step: Step;
}

/** The progress and the step's question. It takes the focus whenever its screen comes to the front. */
export default function StepHeading({ steps, step }: StepHeadingProps): ReactElement {
    const { t } = useTranslation();
    const heading = useRef<View>(null);
    const index = steps.indexOf(step);
    const isInFront = useIsInFront();

    useEffect(() => {
        if (isInFront && heading.current) focusOn(heading.current);
    }, [isInFront]);

    return (
        <View ref={heading} accessible tabIndex={-1} style={styles.heading}>
            <View style={styles.bars}>
                {steps.map((name, at) => (
                    <View key={name} style={[styles.bar, at <= index && styles.reached]} />
                ))}
            </View>
            <Text variant='caption' tone='muted'>
                {t('rate.progress', { step: index + 1, total: steps.length })}
            </Text>
            <Text role='heading' aria-level={2} variant='title'>
                {t(`rate.${step}`)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.xs, outlineStyle: 'solid', outlineWidth: 0 },
    bars: { flexDirection: 'row', gap: space.xs, marginBottom: space.xs },
    bar: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: palette.wash },
    reached: { backgroundColor: palette.accent }
});
