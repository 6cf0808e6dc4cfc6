import { eventPhase, type Place } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';

import Icon from '@components/images/Icon';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';
import Row from '@components/lists/Row';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import type { ReactElement } from 'react';

interface OwnPlaceRowProps {
    place: Place;
    onPress?: () => void;
}

const STATUSES = {
    pending: { icon: 'time', tone: 'waiting' },
    active: { icon: 'checkmark-circle', tone: 'resolved' },
    suspended: { icon: 'ban', tone: 'deepAccent' },
    closed: { icon: 'lock-closed', tone: 'muted' },
    ended: { icon: 'flag', tone: 'muted' }
} as const;

function statusOf(place: Place, now: number): keyof typeof STATUSES {
    if (place.status === 'suspended') return 'suspended';
    if (place.closedAt) return 'closed';
    return eventPhase(place, now) === 'ended' ? 'ended' : place.status;
}

export default function OwnPlaceRow({ place, onPress }: OwnPlaceRowProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const status = statusOf(place, useNow());
    const count = place.ratingCount ?? 0;

    return (
        <Row
            title={place.name}
            leading={<Logo name={place.name} url={place.logoUrl} />}
            trailing={onPress && <Icon name='chevron-forward' tone='muted' />}
            onPress={onPress}
        >
            <UserText inRow variant='caption' tone='muted'>
                {place.address}
            </UserText>
            <Line>
                <Tag {...STATUSES[status]} label={t(`common.placeStatuses.${status}`)} />
                {count > 0 && (
                    <>
                        <Tag icon='star' label={formats.score(place.avgScore ?? 0)} />
                        <Tag icon='chatbubble-outline' label={t('myPlaces.ratings', { count })} />
                        <Tag
                            icon='thumbs-up-outline'
                            label={t('myPlaces.recommend', {
                                share: formats.percent((place.recommendCount ?? 0) / count)
                            })}
                        />
                    </>
                )}
            </Line>
            {status !== 'active' && (
                <Text variant='caption' tone='muted'>
                    {t(`myPlaces.${status}`)}
                </Text>
            )}
            {place.statusReason ? <UserText inRow>{place.statusReason}</UserText> : null}
        </Row>
    );
}
