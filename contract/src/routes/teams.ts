import type { Route } from './route';

export const teamRoutes = {} as const satisfies Record<string, Route>;
