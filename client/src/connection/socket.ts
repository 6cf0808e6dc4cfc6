import { closeCodes } from '@quietword/contract';

import { ApiError } from '../api/ApiError';

import type { Acks, ClientData, ClientEvent, ServerEventFrame, ServerFrame } from '@quietword/contract';

/** One open socket. Once closed, it stays closed. */
export interface Socket {
    /** Sends a frame and waits for its answer. A late answer closes the socket, since a dead socket may look open. */
    request<Event extends Exclude<ClientEvent, 'auth'>>(event: Event, data: ClientData<Event>): Promise<Acks[Event]>;
    close(): void;
    closed: Promise<void>;
}

interface SocketOptions {
    webSocket: WebSocket;
    token: string;
    answerWithinMs: number;
    onEvent: (frame: ServerEventFrame) => void;
}

interface Waiter {
    resolve: (data: never) => void;
    reject: (error: ApiError) => void;
    timer: ReturnType<typeof setTimeout>;
}

const SIGN_IN_REF = 0;

/** Resolves when the server has accepted the token. */
export async function openSocket({ webSocket, token, answerWithinMs, onEvent }: SocketOptions): Promise<Socket> {
    const waiters = new Map<unknown, Waiter>();
    let lastRef = SIGN_IN_REF;
    let isClosed = false;
    let announceClosed = (): void => undefined;
    const closed = new Promise<void>((resolve) => (announceClosed = resolve));

    function take(ref: unknown): Waiter | undefined {
        const waiter = waiters.get(ref);
        waiters.delete(ref);
        clearTimeout(waiter?.timer);
        return waiter;
    }

    function close(code?: number): void {
        isClosed = true;
        webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
        webSocket.close();
        const failure = new ApiError(code === closeCodes.unauthorized ? 'unauthorized' : 'offline');
        for (const ref of [...waiters.keys()]) take(ref)?.reject(failure);
        announceClosed();
    }

    function answerTo<Answer>(ref: number): Promise<Answer> {
        return new Promise((resolve, reject) => {
            waiters.set(ref, { resolve, reject, timer: setTimeout(() => close(), answerWithinMs) });
        });
    }

    webSocket.onopen = () => webSocket.send(JSON.stringify({ event: 'auth', data: { token } }));
    webSocket.onclose = ({ code }) => close(code);
    // A close event follows every error.
    webSocket.onerror = () => undefined;
    webSocket.onmessage = ({ data }) => {
        const frame = JSON.parse(String(data)) as ServerFrame;
        if (frame.event === 'ack') take(frame.ref)?.resolve(frame.data as never);
        else if (frame.event === 'error') take(frame.ref)?.reject(ApiError.from(frame.data));
        else onEvent(frame);
        if (frame.event === 'ready') take(SIGN_IN_REF)?.resolve(undefined as never);
    };
    await answerTo(SIGN_IN_REF);

    return {
        async request(event, data) {
            if (isClosed) throw new ApiError('offline');
            const ref = ++lastRef;
            webSocket.send(JSON.stringify({ event, data, ref }));
            return answerTo(ref);
        },
        close: () => close(),
        closed
    };
}
