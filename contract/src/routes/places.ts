import * as z from 'zod';

import { idParams, pageOf, pageQuery } from '../schemas/fields';
import {
    geocodeMatchSchema,
    geocodeQuery,
    nearbyQuery,
    pinCheckQuery,
    pinCheckSchema,
    pinQuery,
    placeChangeInput,
    placeDetailSchema,
    placeIdsQuery,
    placeInput,
    placeSchema,
    questionSchema,
    questionsInput,
    timeZoneMatchSchema,
    timeZoneQuery
} from '../schemas/places';
import { BUSINESS, type Route } from './route';

export const placeRoutes = {
    listMyPlaces: {
        summary: "The manager's places",
        method: 'GET',
        path: '/me/places',
        access: BUSINESS,
        query: pageQuery,
        reply: pageOf(placeSchema)
    },
    createPlace: {
        summary: 'Register a place, pending review',
        method: 'POST',
        path: '/places',
        access: BUSINESS,
        body: placeInput,
        reply: placeSchema,
        status: 201
    },
    changePlace: {
        summary: 'Change a place',
        method: 'PATCH',
        path: '/places/:id',
        access: BUSINESS,
        params: idParams,
        body: placeChangeInput,
        reply: placeSchema
    },
    closePlace: {
        summary: 'Close a place: it leaves search and takes no ratings or calls',
        method: 'POST',
        path: '/places/:id/close',
        access: BUSINESS,
        params: idParams,
        reply: placeSchema
    },
    reopenPlace: {
        summary: 'Reopen a closed place',
        method: 'POST',
        path: '/places/:id/reopen',
        access: BUSINESS,
        params: idParams,
        reply: placeSchema
    },
    previewPlaceDeletion: {
        summary: 'What deleting a place would end',
        method: 'GET',
        path: '/places/:id/deletion',
        access: BUSINESS,
        params: idParams,
        reply: z.object({ mustClose: z.boolean(), unredeemedRewards: z.number() })
    },
    deletePlace: {
        summary: 'Delete a place that is closed or has no feedback',
        method: 'DELETE',
        path: '/places/:id',
        access: BUSINESS,
        params: idParams,
        status: 204
    },
    findPlaces: {
        summary: 'Active places, nearest first',
        method: 'GET',
        path: '/places',
        access: 'signedIn',
        query: nearbyQuery,
        reply: pageOf(placeSchema)
    },
    getPlace: {
        summary: 'A place with its questions and offer',
        method: 'GET',
        path: '/places/:id',
        access: 'signedIn',
        params: idParams,
        reply: placeDetailSchema
    },
    getPlaces: {
        summary: 'Several places with their questions and offers',
        method: 'GET',
        path: '/place-details',
        access: 'signedIn',
        query: placeIdsQuery,
        reply: pageOf(placeDetailSchema)
    },
    setQuestions: {
        summary: 'Replace the questionnaire',
        method: 'PUT',
        path: '/places/:id/questions',
        access: BUSINESS,
        params: idParams,
        body: questionsInput,
        reply: pageOf(questionSchema)
    },
    geocode: {
        summary: 'Turn an address, city or postal code into a pin',
        method: 'GET',
        path: '/geocode',
        access: 'signedIn',
        query: geocodeQuery,
        reply: pageOf(geocodeMatchSchema)
    },
    checkPin: {
        summary: "How far a pin is from the middle of its address's city",
        method: 'GET',
        path: '/pin-check',
        access: ['business', 'operator'],
        query: pinCheckQuery,
        reply: pinCheckSchema
    },
    findTimeZones: {
        summary: 'Time zones by their name, or by a city in them',
        method: 'GET',
        path: '/time-zones',
        access: BUSINESS,
        query: timeZoneQuery,
        reply: pageOf(timeZoneMatchSchema)
    },
    getTimeZone: {
        summary: 'The likely time zone of a pin',
        method: 'GET',
        path: '/time-zone',
        access: BUSINESS,
        query: pinQuery,
        reply: z.object({ timeZone: z.string() })
    }
} as const satisfies Record<string, Route>;
