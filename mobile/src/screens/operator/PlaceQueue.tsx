import { type ReactElement, useState } from 'react';

import { placeStatuses, type QueuedPlace } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import PinCheck from '@components/map/PinCheck';
import EmptyState from '@components/status/EmptyState';
import Tag from '@components/status/Tag';
import UserText from '@components/text/UserText';

import { call } from '@util/account/session';
import { writeCoordinates } from '@util/typed/coordinates';
import { dateAndTime } from '@util/typed/wallClock';

import Position from './Position';
import QueueSearch from './QueueSearch';
import SuspendSheet, { type Suspect } from './SuspendSheet';
import { useVerdict } from './useVerdict';
import Verdicts from './Verdicts';

export default function PlaceQueue(): ReactElement {
    const { t } = useTranslation();
    const [status, setStatus] = useState<QueuedPlace['status']>('pending');
    const [search, setSearch] = useState('');
    const [suspect, setSuspect] = useState<Suspect | null>(null);
    const places = useApiPages('listQueuedPlaces', { query: { status, q: search || undefined } });
    useRefreshWhileShown('listQueuedPlaces');

    return (
        <Screen isRoot title={t('common.tabs.review')}>
            <QueueSearch label={t('operator.searchPlaces')} onSearch={setSearch} />
            <Choice
                scrolls
                label={t('operator.status')}
                options={placeStatuses.map((value) => ({ value, label: t(`common.placeStatuses.${value}`) }))}
                value={status}
                onChange={setStatus}
            />
            <PagedList
                source={places}
                renderItem={(place) => <PlaceRow key={place.id} place={place} onSuspend={setSuspect} />}
                empty={
                    <EmptyState
                        icon='storefront-outline'
                        title={t('operator.noPlaces')}
                        text={search === '' ? t('operator.noPlacesHint') : undefined}
                    />
                }
            />
            {suspect && <SuspendSheet suspect={suspect} onClose={() => setSuspect(null)} />}
        </Screen>
    );
}

interface PlaceRowProps {
    place: QueuedPlace;
    onSuspend: (suspect: Suspect) => void;
}

function PlaceRow({ place, onSuspend }: PlaceRowProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { id, name, status, startsAt, endsAt } = place;
    const approve = useVerdict(
        () => call('reviewPlace', { params: { id }, body: { status: 'active' } }),
        t('operator.approved', { name })
    );
    const atPlace = (at: string): string => formats.time(at, { ...dateAndTime, timeZone: place.timeZone });

    return (
        <Row title={name} leading={<Logo name={name} url={place.logoUrl} />}>
            <UserText inRow>{place.address}</UserText>
            <Position variant='caption' tone='muted'>
                {writeCoordinates(place)}
            </Position>
            {status === 'pending' && <PinCheck address={place.address} pin={place} />}
            <Line>
                <Tag icon='pricetag-outline' label={t(`common.placeKinds.${place.kind}`)} />
                {startsAt && endsAt && (
                    <Tag icon='calendar-outline' label={`${atPlace(startsAt)} – ${atPlace(endsAt)}`} />
                )}
                <Tag icon='person-outline' label={place.ownerName} />
                {place.ownerEmail !== null && <Tag icon='mail-outline' label={place.ownerEmail} />}
                {place.ownerSuspended && (
                    <Tag icon='ban-outline' tone='deepAccent' label={t('operator.ownerSuspended')} />
                )}
            </Line>
            {!!place.statusReason && (
                <UserText variant='label' tone='deepAccent' inRow>
                    {place.statusReason}
                </UserText>
            )}
            <Verdicts>
                {status !== 'active' && (
                    <Button
                        kind='outlined'
                        icon='checkmark'
                        label={t(status === 'pending' ? 'operator.approve' : 'operator.restore')}
                        onPress={approve.run}
                        disabled={place.ownerSuspended}
                        isBusy={approve.isBusy}
                    />
                )}
                {status !== 'suspended' && (
                    <Button
                        kind='plain'
                        label={t('operator.suspend')}
                        onPress={() => onSuspend({ kind: 'place', id, name })}
                    />
                )}
            </Verdicts>
        </Row>
    );
}
