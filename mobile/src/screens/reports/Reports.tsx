import { StyleSheet, View } from 'react-native';

import { reportPeriods } from '@quietword/contract';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useEveryPage } from '@hooks/useEveryPage';

import Choice from '@components/controls/Choice';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import NoPlaces from '@components/status/NoPlaces';
import Pending from '@components/status/Pending';

import { space } from '@util/theme';

import { placeLabels } from './placeLabels';
import PlaceReport from './PlaceReport';

import type { ScreenParams, ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

/** The place and the period are in the address, which a reload keeps. */
export default function Reports({ route: { params } }: ScreenProps<'Reports'>): ReactElement {
    const { t } = useTranslation();
    const places = useEveryPage(useApiPages('listMyPlaces', { query: {} }));
    const navigation = useNavigation<NavigationProp<ScreenParams, 'Reports'>>();
    const days = reportPeriods.find((period) => String(period) === params?.days) ?? reportPeriods[0];
    const hasSeveral = places.items.length > 1;
    const place = hasSeveral ? places.items.find(({ id }) => id === params?.placeId) : places.items[0];
    const options = placeLabels(places.items).map((label, index) => ({ value: places.items[index]?.id, label }));

    return (
        <Screen isRoot title={t('common.tabs.reports')}>
            {places.items.length > 0 ? (
                <ScrollBody wide>
                    <View style={styles.choices}>
                        <Choice
                            scrolls
                            label={t('reports.place')}
                            options={
                                hasSeveral ? [{ value: undefined, label: t('reports.allPlaces') }, ...options] : options
                            }
                            value={place?.id}
                            onChange={(placeId) => navigation.setParams({ placeId })}
                        />
                        <Choice<number>
                            scrolls
                            label={t('reports.period')}
                            options={reportPeriods.map((count) => ({
                                value: count,
                                label: t('common.units.days', { count })
                            }))}
                            value={days}
                            onChange={(period) => navigation.setParams({ days: String(period) })}
                        />
                    </View>
                    <PlaceReport place={place} days={days} />
                </ScrollBody>
            ) : places.isLoading || places.error ? (
                <Pending error={places.error} onRetry={places.refresh} />
            ) : (
                <NoPlaces />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    choices: { marginHorizontal: -space.m, marginTop: -space.m }
});
