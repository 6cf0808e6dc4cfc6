import { StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';

import Touchable from '@components/controls/Touchable';
import Text from '@components/text/Text';

import { goTo } from '@util/navigation/navigate';

import type { ReactElement } from 'react';

/** Goes beside the button with which a person signs up or first sends. */
export default function TermsLine(): ReactElement {
    const { t } = useTranslation();

    return (
        <Touchable role='link' onPress={() => goTo('Terms')} style={styles.line}>
            <Text variant='caption' tone='muted' centered style={styles.words}>
                {t('terms.line')}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: { justifyContent: 'center', alignItems: 'center' },
    words: { textDecorationLine: 'underline' }
});
