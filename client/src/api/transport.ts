import { API_PREFIX, errorSchema, type Route } from '@quietword/contract';
import axios, { type AxiosAdapter, isAxiosError } from 'axios';

import { ApiError, assertValid, type FailureCode } from './ApiError';

const TIMEOUT_MS = 10_000;
const SLOW_TIMEOUT_MS = 60_000;

export interface RequestParts {
    params?: { id: string };
    query?: object;
    body?: object;
    form?: FormData;
}

export type Transport = (route: Route, parts: RequestParts, sessionToken?: string) => Promise<unknown>;

// An error in place of a file arrives as a Blob, so only its status can be read.
const FILE_FAILURES: Record<number, FailureCode> = { 401: 'unauthorized', 404: 'not_found' };

function failureOf(error: unknown, route: Route): unknown {
    if (!isAxiosError<{ error?: unknown } | null>(error)) return error;
    const status = error.response?.status ?? 0;
    if (route.file) return new ApiError(FILE_FAILURES[status] ?? 'offline');
    const detail = errorSchema.safeParse(error.response?.data?.error);
    if (detail.success) return ApiError.from(detail.data);
    // Any other answer came from a proxy or a Wi-Fi portal.
    return new ApiError(status === 413 ? 'too_large' : 'offline');
}

export function createTransport(serverUrl: string, adapter?: AxiosAdapter): Transport {
    const http = axios.create({
        baseURL: serverUrl + API_PREFIX,
        adapter
    });

    return async (route, { params, query, body, form }, sessionToken) => {
        if (route.body) assertValid(route.body, body);
        if (route.query) assertValid(route.query, query);
        try {
            const response = await http.request<unknown>({
                method: route.method,
                url: route.path.replace(':id', encodeURIComponent(params?.id ?? '')),
                params: query,
                data: form ?? body,
                headers: {
                    Authorization: sessionToken && `Bearer ${sessionToken}`,
                    'Content-Type': form ? 'multipart/form-data' : body ? 'application/json' : false
                },
                responseType: route.file ? 'blob' : 'json',
                timeout: route.file || form ? SLOW_TIMEOUT_MS : TIMEOUT_MS
            });
            if (route.reply && !(response.data && typeof response.data === 'object')) throw new ApiError('offline');
            return response.data;
        } catch (error) {
            throw failureOf(error, route);
        }
    };
}
