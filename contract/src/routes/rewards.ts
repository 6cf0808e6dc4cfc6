import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { grantInput, offerChangeInput, offerInput, offerSchema, redeemInput, rewardSchema } from '../schemas/rewards';
import { BUSINESS, CONSUMER, type Route } from './route';

export const rewardRoutes = {
    listOffers: {
        summary: "A place's offers",
        method: 'GET',
        path: '/places/:id/offers',
        access: BUSINESS,
        params: idParams,
        query: pageQuery,
        reply: pageOf(offerSchema)
    },
    createOffer: {
        summary: 'Create an active offer',
        method: 'POST',
        path: '/places/:id/offers',
        access: BUSINESS,
        params: idParams,
        body: offerInput,
        reply: offerSchema,
        status: 201
    },
    changeOffer: {
        summary: 'Edit, restock or stop an offer',
        method: 'PATCH',
        path: '/offers/:id',
        access: BUSINESS,
        params: idParams,
        body: offerChangeInput,
        reply: offerSchema
    },
    grantReward: {
        summary: 'Grant a reward in a thread',
        method: 'POST',
        path: '/feedback/:id/reward',
        access: BUSINESS,
        params: idParams,
        body: grantInput,
        reply: rewardSchema,
        status: 201
    },
    listRewards: {
        summary: "The consumer's rewards, newest first",
        method: 'GET',
        path: '/rewards',
        access: CONSUMER,
        query: pageQuery,
        reply: pageOf(rewardSchema)
    },
    listRedemptions: {
        summary: "The latest redemptions at the caller's places, newest first",
        method: 'GET',
        path: '/rewards/redeemed',
        access: BUSINESS,
        reply: pageOf(rewardSchema)
    },
    redeemReward: {
        summary: 'Redeem a code, once',
        method: 'POST',
        path: '/rewards/redeem',
        access: BUSINESS,
        body: redeemInput,
        reply: rewardSchema
    }
} as const satisfies Record<string, Route>;
