import { HOUR_MS } from '@quietword/contract';

import { forgetOldEarners } from './claims';
import { grantReward } from './granting';
import { changeOffer, createOffer, listOffers } from './offers';
import { listRedemptions, listRewards, redeemReward } from './wallet';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

// Each one is pushed to the guest, and travels with every copy of the thread.
const GRANTS_PER_THREAD: RateLimit = { name: 'grants', most: 30, windowMs: HOUR_MS };

export function rewardRoutes({ handle }: Api, services: Services): void {
    const { db, jobs, limiter } = services;

    jobs.every('forget old earners', HOUR_MS, () => forgetOldEarners(db));

    handle('listOffers', ({ caller, params, query }) => listOffers(db, caller, params.id, query.cursor));
    handle('createOffer', async ({ caller, params, body, reply }) => {
        const { offer, isRepeat } = await createOffer(services, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return offer;
    });
    handle('changeOffer', ({ caller, params, body }) => changeOffer(services, caller, params.id, body));

    handle('grantReward', async ({ caller, params, body, reply }) => {
        limiter.take(GRANTS_PER_THREAD, `${caller.id} ${params.id}`);
        const { reward, isRepeat } = await grantReward(services, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return reward;
    });

    handle('listRewards', ({ caller, query }) => listRewards(db, caller, query.cursor));
    handle('listRedemptions', ({ caller }) => listRedemptions(db, caller));
    handle('redeemReward', ({ caller, body }) => redeemReward(services, caller, body.code));
}
