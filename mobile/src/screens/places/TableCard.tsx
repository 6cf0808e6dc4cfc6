import { StyleSheet, View } from 'react-native';

import { appPaths, type Place } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useApi } from '@hooks/useApi';

import Button from '@components/controls/Button';
import DeferredQrCode from '@components/images/DeferredQrCode';
import ScrollBody from '@components/layout/ScrollBody';
import EmptyState from '@components/status/EmptyState';
import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { cardMarkup } from '@util/export/cardMarkup';
import { printMarkup } from '@util/export/printMarkup';
import { palette, radii, space } from '@util/theme';

import PlaceScreen from './PlaceScreen';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

const QR_SIZE = 200;

export default function TableCard({ route }: ScreenProps<'TableCard'>): ReactElement {
    const { t } = useTranslation();
    const { data: site, error, refetch } = useApi('getSite', {});

    return (
        <PlaceScreen placeId={route.params.placeId} title={t('tableCard.title')}>
            {(place) => {
                if (!site) return <Pending error={error} onRetry={refetch} />;
                return site.publicUrl.startsWith('https://') ? (
                    <PrintableCard place={place} url={site.publicUrl + appPaths.place(place.id)} />
                ) : (
                    <EmptyState
                        icon='lock-closed-outline'
                        title={t('tableCard.needsHttpsTitle')}
                        text={t('tableCard.needsHttps')}
                    />
                );
            }}
        </PlaceScreen>
    );
}

function PrintableCard({ place, url }: { place: Place; url: string }): ReactElement {
    const { t } = useTranslation();
    const card = { name: place.name, headline: t('tableCard.headline'), invitation: t('tableCard.invitation'), url };
    const print = useAction(() => printMarkup(cardMarkup(card)), { toastsErrors: true });

    return (
        <ScrollBody>
            {place.status !== 'active' && (
                <Notice kind='waiting' icon='eye-off-outline' text={t(`myPlaces.${place.status}`)} />
            )}
            <View style={styles.card}>
                <UserText variant='button' centered>
                    {card.name}
                </UserText>
                <Text variant='display' tone='accent' centered>
                    {card.headline}
                </Text>
                <DeferredQrCode value={url} size={QR_SIZE} />
                <Text centered>{card.invitation}</Text>
            </View>
            <Button icon='print-outline' label={t('tableCard.print')} onPress={print.run} isBusy={print.isBusy} />
        </ScrollBody>
    );
}

const styles = StyleSheet.create({
    card: {
        alignSelf: 'center',
        alignItems: 'center',
        gap: space.l,
        width: '100%',
        maxWidth: 360,
        padding: space.xl,
        borderWidth: 1,
        borderColor: palette.line,
        borderRadius: radii.card
    }
});
