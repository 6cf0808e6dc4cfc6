import { type ReactElement, useState } from 'react';

import { type Coordinates, distanceMetres, type Place, positionRefusal } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Notice from '@components/status/Notice';

import { call, useSession } from '@util/account/session';

interface MovePinOfferProps {
    place: Place;
    fix: (Coordinates & { accuracy: number }) | null;
    onMoved?: () => void;
}

/** For an owner who scans their own card too far from its pin: their guests could not rate from there either. */
export default function MovePinOffer({ place, fix, onMoved }: MovePinOfferProps): ReactElement | null {
    const { t } = useTranslation();
    const formats = useFormats();
    const isOwner = useSession(({ user }) => user?.id === place.ownerId);
    const [isMoved, setMoved] = useState(false);
    const move = useAction(
        async ({ lat, lng }: Coordinates) => {
            await call('changePlace', { params: { id: place.id }, body: { lat, lng } });
            setMoved(true);
            onMoved?.();
        },
        { refreshes: ['getPlace', 'getCard', 'listMyPlaces'] }
    );

    if (isMoved) return <Notice kind='good' icon='checkmark-circle' text={t('pin.moved')} />;
    if (!isOwner || !fix || positionRefusal(fix, place) !== 'too_far') return null;
    return (
        <Notice
            kind='waiting'
            icon='location-outline'
            text={t('pin.tooFar', { distance: formats.distance(distanceMetres(fix, place)) })}
        >
            <Button kind='outlined' label={t('pin.moveHere')} onPress={() => move.run(fix)} isBusy={move.isBusy} />
            <ErrorText>{move.errorText}</ErrorText>
        </Notice>
    );
}
