import type { Route } from './route';

export const cardRoutes = {} as const satisfies Record<string, Route>;
