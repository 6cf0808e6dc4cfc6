import { PICKING_PHOTO_FOR } from '@quietword/client/rating/draft';

import { useDraft } from '@hooks/useDraft';

import { photoFiles } from '@util/photos/photoFiles';

import PhotoField from './PhotoField';
import { useRatingDraft } from './useRatingDraft';

import type { ReactElement } from 'react';

interface DraftPhotoProps {
    placeId: string;
}

export default function DraftPhoto({ placeId }: DraftPhotoProps): ReactElement {
    const { draft, change } = useRatingDraft(placeId);
    const [, setPickingFor] = useDraft<string>(PICKING_PHOTO_FOR);
    const { photoUri } = draft;

    function replace(next: string | null): void {
        change({ photoUri: next });
        if (photoUri !== null) photoFiles.discard(photoUri);
    }

    return (
        <PhotoField
            photo={photoUri === null ? null : { uri: photoFiles.addressOf(photoUri) }}
            onChange={replace}
            onPicking={(isPicking) => setPickingFor(isPicking ? placeId : undefined)}
        />
    );
}
