import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { palette, space } from '@util/theme';

import type { ReactElement } from 'react';

/** What the team has handed over lately, and who did. */
export default function Redemptions(): ReactElement | null {
    const { t } = useTranslation();
    const formats = useFormats();
    const items = useApi('listRedemptions', {}).data?.items ?? [];
    useRefreshWhileShown('listRedemptions');
    if (items.length === 0) return null;

    return (
        <View style={styles.list}>
            <Text role='heading' aria-level={2} variant='heading'>
                {t('redeem.latest')}
            </Text>
            {items.map(({ id, title, code, redeemedAt, redeemedByName, placeName, ...terms }) => (
                <View key={id} style={styles.item}>
                    <UserText variant='name' inRow>
                        {`${title} · ${formats.worth(terms)}`}
                    </UserText>
                    <UserText variant='caption' tone='muted' inRow>
                        {[redeemedAt && formats.moment(redeemedAt), redeemedByName, placeName, code]
                            .filter(Boolean)
                            .join(' · ')}
                    </UserText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.s, paddingTop: space.m },
    item: { paddingTop: space.s, borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line }
});
