import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { appPaths, type Place, type Spot } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useApi, useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import Icon from '@components/images/Icon';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import Sheet from '@components/sheets/Sheet';
import EmptyState from '@components/status/EmptyState';
import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';
import PlaceScreen from '@screens/places/PlaceScreen';

import { call } from '@util/account/session';
import { palette, sizes, space } from '@util/theme';

import AddSpotsSheet from './AddSpotsSheet';
import PrintForm from './PrintForm';
import SpotSheet from './SpotSheet';

import type { ScreenProps } from '@util/navigation/screenMap';

export default function Spots({ route }: ScreenProps<'Spots'>): ReactElement {
    const { t } = useTranslation();
    const { data: site, error, refetch } = useApi('getSite', {});

    return (
        <PlaceScreen placeId={route.params.placeId} title={t('spots.title')}>
            {(place) =>
                site ? (
                    <SpotList place={place} publicUrl={site.publicUrl} />
                ) : (
                    <Pending error={error} onRetry={refetch} />
                )
            }
        </PlaceScreen>
    );
}

// Fetched afresh, since the list holds only what was scrolled to, and another device may have replaced a card.
async function allSpotsOf(id: string, cursor?: string): Promise<Spot[]> {
    const { items, nextCursor } = await call('listSpots', { params: { id }, query: { cursor } });
    return nextCursor === null ? items : [...items, ...(await allSpotsOf(id, nextCursor))];
}

function SpotList({ place, publicUrl }: { place: Place; publicUrl: string }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const spots = useApiPages('listSpots', { params: { id: place.id }, query: {} });
    const [sheet, setSheet] = useState<'add' | 'printAll' | 'printPlace' | Spot | null>(null);
    const close = (): void => setSheet(null);
    const hasSpots = spots.items.length > 0;
    const opens = <Icon name='chevron-forward' tone='muted' />;

    const header = (
        <View style={styles.header}>
            <View style={styles.top}>
                {!publicUrl.startsWith('https://') && (
                    <Notice kind='waiting' icon='lock-open-outline' text={t('spots.needsHttps')} />
                )}
                {place.status !== 'active' && (
                    <Notice kind='waiting' icon='eye-off-outline' text={t(`myPlaces.${place.status}`)} />
                )}
                <View style={styles.buttons}>
                    <Button
                        kind={hasSpots ? 'outlined' : 'filled'}
                        icon='add'
                        label={t('spots.add')}
                        onPress={() => setSheet('add')}
                        style={styles.button}
                    />
                    {hasSpots && (
                        <Button
                            icon='print-outline'
                            label={t('spots.printAll')}
                            onPress={() => setSheet('printAll')}
                            style={styles.button}
                        />
                    )}
                </View>
            </View>
            <Row title={t('spots.wholePlace')} trailing={opens} onPress={() => setSheet('printPlace')}>
                <Text variant='caption' tone='muted'>
                    {t('spots.wholePlaceHint')}
                </Text>
            </Row>
        </View>
    );

    return (
        <>
            <PagedList
                source={spots}
                header={header}
                renderItem={(spot) => (
                    <Row title={formats.spot(spot)} trailing={opens} onPress={() => setSheet(spot)} />
                )}
                empty={<EmptyState icon='qr-code-outline' title={t('spots.emptyTitle')} text={t('spots.emptyText')} />}
            />
            {sheet === 'add' && <AddSpotsSheet place={place} onClose={close} />}
            {sheet === 'printAll' && (
                <Sheet title={t('spots.printAll')} onClose={close}>
                    <PrintForm place={place} cards={() => allSpotsOf(place.id)} />
                </Sheet>
            )}
            {sheet === 'printPlace' && (
                <Sheet title={t('spots.wholePlace')} onClose={close}>
                    <PrintForm place={place} cards={() => [{ url: publicUrl + appPaths.place(place.id) }]} />
                </Sheet>
            )}
            {sheet !== null && typeof sheet === 'object' && <SpotSheet place={place} spot={sheet} onClose={close} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: sizes.rowGap },
    top: { gap: space.s, padding: space.m, paddingTop: space.xs, backgroundColor: palette.white },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, maxWidth: sizes.column },
    button: { flexGrow: 1 }
});
