import { HOUR_MS } from '@quietword/contract';

import { readableFeedback } from '../access/feedback';
import { setBlock } from './blocks';
import { deleteFeedback, editFeedback } from './edit';
import { listFeedback } from './list';
import { changeState } from './states';
import { submitFeedback } from './submit';
import { forgetOldOutcomes, summarizeInbox } from './summary';
import { changesSince, newSyncToken } from './sync';
import { toFeedback } from './view';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function feedbackRoutes({ handle }: Api, services: Services): void {
    const { db, maintenance } = services;
    maintenance.every('forget outcomes', HOUR_MS, () => forgetOldOutcomes(db));

    handle('submitFeedback', async ({ caller, body, reply }) => {
        const { result, isRepeat } = await submitFeedback(services, caller, body);
        if (isRepeat) reply.code(200);
        return result;
    });

    handle('listFeedback', async ({ caller, query: { since, cursor, ...filter } }) => {
        if (since) return changesSince(db, caller, since);
        const syncToken = await newSyncToken(db);
        return { ...(await listFeedback(db, caller, filter, cursor)), syncToken };
    });

    handle('getFeedback', async ({ caller, params }) =>
        toFeedback(await readableFeedback(db, caller, params.id), caller.id)
    );
    handle('changeFeedback', ({ caller, params, body }) => editFeedback(services, caller, params.id, body));
    handle('deleteFeedback', ({ caller, params }) => deleteFeedback(services, caller, params.id));
    handle('openFeedback', ({ caller, params }) => changeState(services, caller, params.id, 'open'));
    handle('resolveFeedback', ({ caller, params }) => changeState(services, caller, params.id, 'resolve'));
    handle('reopenFeedback', ({ caller, params }) => changeState(services, caller, params.id, 'reopen'));
    handle('block', ({ caller, params }) => setBlock(services, caller, params.id, true));
    handle('unblock', ({ caller, params }) => setBlock(services, caller, params.id, false));
    handle('getInboxSummary', ({ caller, query }) => summarizeInbox(db, caller.id, query.placeId));
}
