import { limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useTracker } from '@providers/TrackerProvider';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import Line from '@components/layout/Line';

import { sensor } from '@util/location/sensor';
import { eventClock } from '@util/places/nearby';

import Notice from './Notice';

import type { Obstacle } from '@quietword/client/location/presence';
import type { ReactElement } from 'react';

interface LocationNoticeProps {
    obstacle: Obstacle;
    /** Within a rating, where finding places is no reason to ask. */
    isForRating?: boolean;
}

const NEEDS_SETTINGS: Obstacle['kind'][] = ['refused', 'services_off', 'approximate'];
const CAN_RETRY: Obstacle['kind'][] = [...NEEDS_SETTINGS, 'no_fix', 'poor_accuracy', 'mocked'];

/** Why the position isn't good enough, and the next step. */
export default function LocationNotice({ obstacle, isForRating }: LocationNoticeProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { request } = useTracker();
    const { kind } = obstacle;

    function words(): string {
        if (obstacle.kind === 'not_asked' && isForRating) return t('location.reason');
        if (obstacle.kind === 'poor_accuracy') return t('common.errors.poor_accuracy');
        if (obstacle.kind === 'refused' && !sensor.openSettings) return t('location.refusedInBrowser');
        if (obstacle.kind === 'upcoming') {
            return t('location.upcoming', { time: formats.time(obstacle.startsAt, eventClock(obstacle)) });
        }
        if (obstacle.kind !== 'too_far') return t(`location.${obstacle.kind}`);
        return t('location.too_far', {
            distance: formats.distance(Math.ceil(obstacle.metres)),
            limit: formats.distance(limits.onSiteMetres)
        });
    }

    return (
        <Notice
            icon={kind === 'upcoming' || kind === 'ended' ? 'calendar-outline' : 'navigate-outline'}
            kind={kind === 'not_asked' || kind === 'locating' ? 'plain' : 'waiting'}
            text={words()}
        >
            {kind === 'not_asked' && <Button kind='outlined' label={t('location.use')} onPress={request} />}
            {CAN_RETRY.includes(kind) && (
                <Line>
                    {NEEDS_SETTINGS.includes(kind) && sensor.openSettings && (
                        <Button kind='outlined' label={t('location.openSettings')} onPress={sensor.openSettings} />
                    )}
                    <Button kind='outlined' label={t('common.retry')} onPress={request} />
                </Line>
            )}
        </Notice>
    );
}
