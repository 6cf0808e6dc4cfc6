import { HOUR_MS, sideOf } from '@quietword/contract';

import { readableFeedback } from '../access/feedback';
import { inboxOf } from '../access/inbox';
import { setBlock } from './blocks';
import { attachPhoto, deleteFeedback, editFeedback } from './edit';
import { listFeedback } from './list';
import { handleFeedback, markSeen, openFeedback, reopenFeedback, resolveFeedback, takeFeedback } from './states';
import { submitCall, submitRating } from './submit';
import { forgetOldOutcomes, summarizeInbox } from './summary';
import { beginSync, changesSince, pruneTombstones } from './sync';
import { toFeedback } from './view';
import { countUnread, countWaiting, listWaiting } from './waiting';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function feedbackRoutes({ handle }: Api, services: Services): void {
    const { db, jobs } = services;
    jobs.every('forget outcomes', HOUR_MS, () => forgetOldOutcomes(db));
    jobs.every('prune tombstones', HOUR_MS, () => pruneTombstones(db));

    handle('submitFeedback', async ({ caller, body, reply }) => {
        const { result, isRepeat } = await submitRating(services, caller, body);
        if (isRepeat) reply.code(200);
        return result;
    });

    handle('submitCall', async ({ caller, body, reply }) => {
        const { result, isRepeat } = await submitCall(services, caller, body);
        if (isRepeat) reply.code(200);
        return result;
    });

    handle('listFeedback', async ({ caller, query: { since, cursor, ...filter } }) => {
        if (since) return changesSince(db, caller, since);
        const { syncToken, inbox } = await beginSync(db, caller);
        const shown = filter.placeId === undefined ? inbox : await inboxOf(db, caller, filter.placeId);
        return { ...(await listFeedback(db, caller, shown, filter, cursor)), syncToken };
    });

    handle('getFeedback', async ({ caller, params }) =>
        toFeedback(await readableFeedback(db, caller, params.id), sideOf(caller))
    );
    handle('changeFeedback', ({ caller, params, body }) => editFeedback(services, caller, params.id, body));
    handle('attachPhoto', ({ caller, params, body }) => attachPhoto(services, caller, params.id, body.photoId));
    handle('deleteFeedback', ({ caller, params }) => deleteFeedback(services, caller, params.id));

    handle('openFeedback', ({ caller, params, body }) => openFeedback(services, caller, params.id, body.upTo));
    handle('markSeen', ({ caller, params, body }) => markSeen(services, caller, params.id, body.upTo));
    handle('takeFeedback', ({ caller, params, body }) => takeFeedback(services, caller, params.id, body.from));
    handle('handleFeedback', ({ caller, params }) => handleFeedback(services, caller, params.id));
    handle('resolveFeedback', ({ caller, params }) => resolveFeedback(services, caller, params.id));
    handle('reopenFeedback', ({ caller, params }) => reopenFeedback(services, caller, params.id));
    handle('block', ({ caller, params }) => setBlock(services, caller, params.id, true));
    handle('unblock', ({ caller, params }) => setBlock(services, caller, params.id, false));

    handle('getUnread', ({ caller }) => countUnread(db, caller.id));
    handle('getWaiting', async ({ caller, query }) => countWaiting(db, await inboxOf(db, caller, query.placeId)));
    handle('listWaiting', async ({ caller, query }) =>
        listWaiting(db, await inboxOf(db, caller, query.placeId), query.cursor)
    );
    handle('getInboxSummary', async ({ caller, query }) =>
        summarizeInbox(db, await inboxOf(db, caller, query.placeId))
    );
}
