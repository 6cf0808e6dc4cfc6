import { API_PREFIX, type ErrorDetail, errorStatuses, type Route } from '@quietword/contract';

import { ApiError, assertValid, type FailureCode } from './ApiError';
import { exchange, type HttpAdapter, type HttpReply } from './http';

const TIMEOUT_MS = 10_000;
const SLOW_TIMEOUT_MS = 60_000;

export interface RequestParts {
    params?: Record<string, string>;
    query?: object;
    body?: object;
    form?: FormData;
    headers?: Record<string, string>;
}

export type Transport = (route: Route, parts: RequestParts, sessionToken?: string) => Promise<unknown>;

// An error in place of a file arrives as a Blob, so only its status can be read.
const FILE_FAILURES: Record<number, FailureCode> = {
    401: 'unauthorized',
    404: 'not_found',
    403: 'forbidden',
    429: 'too_fast',
    500: 'internal',
    503: 'unavailable'
};

function failureOf({ status, data }: HttpReply, route: Route): ApiError {
    if (route.file) return new ApiError(FILE_FAILURES[status] ?? 'offline');
    const detail = (data as { error?: ErrorDetail } | null)?.error;
    if (detail && Object.keys(errorStatuses).includes(detail.code)) return ApiError.from(detail);
    // Any other answer came from a proxy or a Wi-Fi portal.
    return new ApiError(status === 413 ? 'too_large' : 'offline');
}

export function createTransport(serverUrl: string, adapter?: HttpAdapter): Transport {
    return async (route, { params, query, body, form, headers = {} }, sessionToken) => {
        if (route.body) assertValid(route.body, body);
        if (route.query) assertValid(route.query, query);
        const path = route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params?.[name] ?? ''));
        const reply = await exchange(
            {
                method: route.method,
                url: serverUrl + API_PREFIX + path,
                query,
                body,
                form,
                headers: sessionToken ? { ...headers, Authorization: `Bearer ${sessionToken}` } : headers,
                isFile: route.file !== undefined,
                timeoutMs: route.file || form ? SLOW_TIMEOUT_MS : TIMEOUT_MS
            },
            adapter
        );
        if (reply.status < 200 || reply.status > 299) throw failureOf(reply, route);
        if (route.reply && !(reply.data && typeof reply.data === 'object')) throw new ApiError('offline');
        return reply.data;
    };
}
