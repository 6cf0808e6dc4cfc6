import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import Text from '@components/text/Text';

import { space } from '@util/theme';

import type { Earlier } from './useEarlierRating';
import type { ReactElement } from 'react';

interface EarlierRatingProps {
    earlier: Earlier;
}

export default function EarlierRating({ earlier: { isWaiting, open } }: EarlierRatingProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View style={styles.earlier}>
            <Text centered>{t(isWaiting ? 'thread.waiting' : 'common.errors.already_rated')}</Text>
            <Button kind='outlined' label={t(isWaiting ? 'nearby.showRating' : 'thanks.openChat')} onPress={open} />
        </View>
    );
}

const styles = StyleSheet.create({
    earlier: { gap: space.s, paddingBottom: space.xs }
});
