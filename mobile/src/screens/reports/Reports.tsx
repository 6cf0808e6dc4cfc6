import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { reportPeriods } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useEveryPage } from '@hooks/useEveryPage';

import Choice from '@components/controls/Choice';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import NoPlaces from '@components/status/NoPlaces';
import Pending from '@components/status/Pending';

import { space } from '@util/theme';

import PlaceReport from './PlaceReport';

export default function Reports(): ReactElement {
    const { t } = useTranslation();
    const places = useEveryPage(useApiPages('listMyPlaces', { query: {} }));
    const [chosenId, setChosenId] = useState<string>();
    const [days, setDays] = useState<number>(reportPeriods[0]);
    const place = places.items.find(({ id }) => id === chosenId) ?? places.items[0];

    return (
        <Screen isRoot title={t('common.tabs.reports')}>
            {place ? (
                <ScrollBody wide>
                    <View style={styles.choices}>
                        <Choice
                            scrolls
                            label={t('reports.place')}
                            options={places.items.map(({ id, name }) => ({ value: id, label: name }))}
                            value={place.id}
                            onChange={setChosenId}
                        />
                        <Choice<number>
                            scrolls
                            label={t('reports.period')}
                            options={reportPeriods.map((count) => ({
                                value: count,
                                label: t('common.units.days', { count })
                            }))}
                            value={days}
                            onChange={setDays}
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
