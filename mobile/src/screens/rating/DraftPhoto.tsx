import { PICKING_PHOTO_FOR } from '@quietword/client/rating/draft';

import { useDraft } from '@hooks/useDraft';

import { photoFiles } from '@util/photos/photoFiles';

import PhotoField from './PhotoField';
import { useRatingDraft } from './useRatingDraft';

import type { ReactElement } from 'react';

interface DraftPhotoProps {
    placeId: string;
    /** The spot's code, when the photo is for a call. */
    callFrom?: string;
}

export default function DraftPhoto({ placeId, callFrom }: DraftPhotoProps): ReactElement {
    const { draft, change } = useRatingDraft(placeId);
    const [, setPickingFor] = useDraft<string>(PICKING_PHOTO_FOR);
    const { photoUri } = draft;

    function replace(next: string | null): void {
        change({ photoUri: next });
        if (photoUri !== null) photoFiles.discard(photoUri);
    }

    function notePicking(isPicking: boolean): void {
        if (callFrom) change({ spotCode: callFrom });
        setPickingFor(isPicking ? placeId : undefined);
    }

    return (
        <PhotoField
            photo={photoUri === null ? null : { uri: photoFiles.addressOf(photoUri) }}
            onChange={replace}
            onPicking={notePicking}
        />
    );
}
