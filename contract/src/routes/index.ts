import { accountRoutes } from './accounts';
import { alertRoutes } from './alerts';
import { cardRoutes } from './cards';
import { feedbackRoutes } from './feedback';
import { moderationRoutes } from './moderation';
import { photoRoutes } from './photos';
import { placeRoutes } from './places';
import { reportRoutes } from './reports';
import { rewardRoutes } from './rewards';
import { siteRoutes } from './site';
import { spotRoutes } from './spots';
import { teamRoutes } from './teams';
import { translationRoutes } from './translation';

import type * as z from 'zod';

export type { Route } from './route';

/** Every HTTP route. The server's handlers, the app's calls and the OpenAPI document all come from this table. */
export const routes = {
    ...siteRoutes,
    ...accountRoutes,
    ...alertRoutes,
    ...placeRoutes,
    ...photoRoutes,
    ...feedbackRoutes,
    ...rewardRoutes,
    ...reportRoutes,
    ...moderationRoutes,
    ...teamRoutes,
    ...spotRoutes,
    ...cardRoutes,
    ...translationRoutes
};

export type RouteName = keyof typeof routes;
type RequestPart = 'params' | 'query' | 'body';
type PartsOf<Name extends RouteName> = keyof (typeof routes)[Name] & RequestPart;

/** What a caller sends. */
export type RouteRequest<Name extends RouteName> = { [Part in PartsOf<Name>]: z.input<(typeof routes)[Name][Part]> };

/** What a handler receives, checked and cleaned. */
export type RouteInput<Name extends RouteName> = { [Part in PartsOf<Name>]: z.output<(typeof routes)[Name][Part]> };

export type RouteReply<Name extends RouteName> = (typeof routes)[Name] extends { reply: infer Reply }
    ? z.output<Reply>
    : void;
