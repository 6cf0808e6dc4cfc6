import type { HttpReply, HttpRequest } from './http';

/** A browser's own `fetch` does all that is needed, and axios would be a quarter of the card page. */
export async function exchange(request: HttpRequest): Promise<HttpReply> {
    const { method, url, query = {}, body, form, headers, isFile, timeoutMs } = request;
    const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
    const search = given.length > 0 ? `?${new URLSearchParams(given).toString()}` : '';
    // Safari 15 has no `AbortSignal.timeout`.
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), timeoutMs);
    try {
        const reply = await fetch(url + search, {
            method,
            body: form ?? (body && JSON.stringify(body)),
            headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
            signal: patience.signal
        });
        return { status: reply.status, data: await (isFile ? reply.blob() : reply.json().catch(() => null)) };
    } catch {
        return { status: 0, data: null };
    } finally {
        clearTimeout(timer);
    }
}
