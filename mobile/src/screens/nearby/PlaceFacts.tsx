import { serverNow } from '@quietword/client/api/serverClock';
import { type Coordinates, distanceMetres, eventPhase, type Place, type PlaceKind } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Line from '@components/layout/Line';
import Tag from '@components/status/Tag';

import { eventClock } from '@util/places/nearby';

import type { IconName } from '@components/images/Icon';
import type { ReactElement } from 'react';

interface PlaceFactsProps {
    place: Place;
    from: Coordinates | null;
}

const KIND_ICONS: Record<PlaceKind, IconName> = {
    business: 'storefront-outline',
    public_service: 'business-outline',
    event: 'calendar-outline',
    product: 'pricetag-outline'
};

export default function PlaceFacts({ place, from }: PlaceFactsProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const phase = eventPhase(place, serverNow());

    return (
        <Line>
            <Tag icon={KIND_ICONS[place.kind]} label={t(`common.placeKinds.${place.kind}`)} />
            {from && <Tag icon='navigate-outline' label={formats.distance(distanceMetres(from, place))} />}
            {phase === 'upcoming' && place.startsAt !== null && (
                <Tag
                    icon='time-outline'
                    tone='waiting'
                    label={t('placeDetail.startsAt', { time: formats.time(place.startsAt, eventClock(place)) })}
                />
            )}
            {phase === 'ended' && <Tag icon='time-outline' label={t('placeDetail.ended')} />}
            {place.avgScore !== null && (
                <Tag
                    icon='star'
                    tone='text'
                    label={t('placeDetail.average', { score: formats.score(place.avgScore) })}
                />
            )}
        </Line>
    );
}
