import type { Route } from './route';

export const spotRoutes = {} as const satisfies Record<string, Route>;
