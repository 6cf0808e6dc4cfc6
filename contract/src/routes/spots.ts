import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { replacementInput, spotSchema, spotsInput } from '../schemas/spots';
import { BUSINESS, type Route } from './route';

export const spotRoutes = {
    createSpots: {
        summary: 'Add spots. One that exists is listed as it is, and with nothing new the status is 200',
        method: 'POST',
        path: '/places/:id/spots',
        access: BUSINESS,
        params: idParams,
        body: spotsInput,
        reply: pageOf(spotSchema),
        status: 201
    },
    listSpots: {
        summary: "A place's spots, in the order that they were added",
        method: 'GET',
        path: '/places/:id/spots',
        access: BUSINESS,
        params: idParams,
        query: pageQuery,
        reply: pageOf(spotSchema)
    },
    replaceSpot: {
        summary: 'Give a spot a new code, which revokes its old card',
        method: 'POST',
        path: '/spots/:id/replace',
        access: BUSINESS,
        params: idParams,
        body: replacementInput,
        reply: spotSchema
    },
    deleteSpot: {
        summary: 'Revoke a spot and its card. Its feedback keeps the label',
        method: 'DELETE',
        path: '/spots/:id',
        access: BUSINESS,
        params: idParams,
        status: 204
    }
} as const satisfies Record<string, Route>;
