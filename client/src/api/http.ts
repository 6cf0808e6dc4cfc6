import axios, { type AxiosAdapter, isAxiosError } from 'axios';

export interface HttpRequest {
    method: string;
    url: string;
    query?: object;
    body?: object;
    form?: FormData;
    headers: Record<string, string>;
    isFile: boolean;
    timeoutMs: number;
}

/** The status is 0 when no answer came. */
export interface HttpReply {
    status: number;
    data: unknown;
}

export type HttpAdapter = AxiosAdapter;

export async function exchange(request: HttpRequest, adapter?: HttpAdapter): Promise<HttpReply> {
    const { method, url, query, body, form, headers, isFile, timeoutMs } = request;
    try {
        return await axios.request<unknown>({
            ...(adapter && { adapter }),
            method,
            url,
            params: query,
            data: form ?? body,
            headers: { ...headers, 'Content-Type': form ? 'multipart/form-data' : body ? 'application/json' : false },
            responseType: isFile ? 'blob' : 'json',
            timeout: timeoutMs
        });
    } catch (error) {
        if (!isAxiosError(error)) throw error;
        return error.response ?? { status: 0, data: null };
    }
}
