import { API_PREFIX, type RouteName, routes } from '@quietword/contract';

export interface Request {
    params?: { id: string; userId?: string };
    query?: Record<string, unknown>;
    body?: unknown;
    headers?: Record<string, string>;
}

/** A user, a session, or null for a stranger. */
export type Sender = { sessionToken: string } | null;

export function pathOf(name: RouteName, { params, query = {} }: Request = {}): string {
    const pairs = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
    const search = new URLSearchParams(pairs.map(([key, value]): [string, string] => [key, String(value)])).toString();
    const path = routes[name].path.replace(/:(\w+)/g, (_, key: 'id') => encodeURIComponent(params?.[key] ?? ''));
    return `${API_PREFIX}${path}${search && '?'}${search}`;
}
