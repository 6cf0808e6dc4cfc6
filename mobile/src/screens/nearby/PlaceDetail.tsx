import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useWhereabouts } from '@providers/TrackerProvider';
import { useFormats } from '@hooks/useFormats';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Button from '@components/controls/Button';
import Logo from '@components/images/Logo';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import FlagSheet from '@components/sheets/FlagSheet';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { eventClock } from '@util/places/nearby';
import { space } from '@util/theme';

import MissingPlace from '../rating/MissingPlace';
import { usePlace } from '../rating/usePlace';
import OfferNotice from '../rewards/OfferNotice';
import OfferWords from '../rewards/OfferWords';
import PlaceFacts from './PlaceFacts';
import RateNow from './RateNow';

import type { ScreenProps } from '@util/navigation/screenMap';

interface FactProps {
    label: string;
    value: string | null;
}

/** The header has two lines, which hold a name of this many characters even with large text. */
const FITS_HEADER = 24;
const IN_FULL = { weekday: 'short', year: 'numeric', timeZoneName: 'short' } as const;

export default function PlaceDetail({ route }: ScreenProps<'PlaceDetail'>): ReactElement {
    const { placeId: id, spotCode } = route.params;
    const { t } = useTranslation();
    const formats = useFormats();
    const { user } = useAccount();
    const { fixes } = useWhereabouts();
    const { place, error, refetch } = usePlace(id);
    const [isFlagging, setFlagging] = useState(false);
    useRefreshWhileShown('getPlace');

    if (!place) {
        return (
            <Screen title={t('placeDetail.title')}>
                <MissingPlace placeId={id} error={error} onRetry={refetch} />
            </Screen>
        );
    }

    const { offer, ratingCount } = place;
    const eventTime = (at: string | null): string | null =>
        place.kind === 'event' && at ? formats.time(at, { ...eventClock(place), ...IN_FULL }) : null;

    return (
        <Screen title={place.name}>
            <ScrollBody>
                <View style={styles.summary}>
                    <Logo name={place.name} url={place.logoUrl} size={64} />
                    <View style={styles.facts}>
                        <PlaceFacts place={place} from={fixes.at(-1) ?? null} />
                        <Text variant='caption' tone='muted'>
                            {ratingCount === null
                                ? t('placeDetail.fewRatings')
                                : t('placeDetail.ratings', { count: ratingCount })}
                        </Text>
                    </View>
                </View>
                {place.name.length > FITS_HEADER && <Fact label={t('placeDetail.title')} value={place.name} />}
                <RateNow place={place} spotCode={spotCode} />
                {offer && (
                    <OfferNotice offer={offer} isGuest={user.isGuest}>
                        <OfferWords terms={offer} />
                    </OfferNotice>
                )}
                <Fact label={t('placeDetail.address')} value={place.address} />
                <Fact label={t('placeDetail.hours')} value={place.openingHours} />
                <Fact label={t('placeDetail.starts')} value={eventTime(place.startsAt)} />
                <Fact label={t('placeDetail.ends')} value={eventTime(place.endsAt)} />
                <Button
                    kind='plain'
                    icon='flag-outline'
                    label={t('placeDetail.report')}
                    onPress={() => setFlagging(true)}
                />
            </ScrollBody>
            {isFlagging && (
                <FlagSheet
                    title={t('placeDetail.report')}
                    route='flagPlace'
                    id={id}
                    onClose={() => setFlagging(false)}
                />
            )}
        </Screen>
    );
}

function Fact({ label, value }: FactProps): ReactElement | null {
    if (!value) return null;
    return (
        <View>
            <Text variant='caption' tone='muted'>
                {label}
            </Text>
            <UserText inRow selectable>
                {value}
            </UserText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    facts: { flex: 1, gap: space.xs }
});
