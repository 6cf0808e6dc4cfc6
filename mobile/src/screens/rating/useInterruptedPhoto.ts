import { useEffect, useEffectEvent, useState } from 'react';

import { PICKING_PHOTO_FOR } from '@quietword/client/rating/draft';

import { useDraft } from '@hooks/useDraft';

import { goTo } from '@util/navigation/navigate';
import { recoverPhoto } from '@util/photos/pickPhoto';

import { useDraftChange } from './useRatingDraft';

import type { Picked } from '@util/photos/photoRules';

/** Android may close the app while the camera is open. This returns the guest to their rating, with the photo. */
export function useInterruptedPhoto(): void {
    const [pickingFor, setPickingFor] = useDraft<string>(PICKING_PHOTO_FOR);
    const [placeId] = useState(pickingFor);
    const change = useDraftChange();

    const resume = useEffectEvent((picked: Picked): void => {
        setPickingFor(undefined);
        if (placeId === undefined || typeof picked === 'string') return;
        const { score, spotCode } = change(placeId, { photoUri: picked.uri });
        if (score === null && spotCode) goTo('Call', { spotCode });
        else goTo('Rate', { placeId, step: 'opinion', spotCode });
    });
    useEffect(() => {
        if (placeId !== undefined) recoverPhoto().then((picked) => resume(picked), console.error);
    }, [placeId]);
}
