import { goTo } from '../navigation/navigate';

import type { PushData } from '@quietword/contract';

export function openPushed({ feedbackId, placeId }: Partial<PushData>): void {
    if (feedbackId) goTo('Thread', { feedbackId });
    else if (placeId) goTo('ManagePlace', { placeId });
}
