import { failedWith } from '@quietword/client/api/ApiError';

import { useApi } from '@hooks/useApi';

import ScrollBody from '@components/layout/ScrollBody';
import CardClosed from '@components/status/CardClosed';
import Pending from '@components/status/Pending';

import DiscardButton from './DiscardButton';
import UnsentWords from './UnsentWords';
import { useRatingDraft } from './useRatingDraft';

import type { ReactElement } from 'react';

interface MissingPlaceProps {
    placeId: string;
    error: unknown;
    onRetry: () => unknown;
}

/** Stands in for a place that hasn't come. If it is not public, this says why, and keeps a begun rating readable. */
export default function MissingPlace({ placeId, error, onRetry }: MissingPlaceProps): ReactElement {
    const isHidden = failedWith(error, 'not_found');
    const card = useApi('getCard', { query: { placeId } }, { enabled: isHidden });
    const { draft, discard } = useRatingDraft(placeId);
    if (!isHidden || card.isLoading) return <Pending error={isHidden ? null : error} onRetry={onRetry} />;
    const state = card.data?.state ?? 'unknown';

    return (
        <ScrollBody>
            {state === 'open' || state === 'unknown' ? (
                <Pending error={error} onRetry={onRetry} />
            ) : (
                <CardClosed state={state} />
            )}
            <UnsentWords said={draft} />
            {draft.score !== null && <DiscardButton onDiscard={discard} />}
        </ScrollBody>
    );
}
