import type { Route } from './route';

export const translationRoutes = {} as const satisfies Record<string, Route>;
