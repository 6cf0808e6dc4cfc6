import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { type Message, SOCKET_PATH } from '@quietword/contract';
import { WebSocket } from 'ws';

export interface Frame {
    event: string;
    data: any;
    ref?: string | number;
}

type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** A socket that has not signed in. */
export async function openSocket(server: { url: string }) {
    const raw = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
    const frames: Frame[] = [];
    const taken = new Set<Frame>();
    const waiters = new Set<() => void>();
    let refs = 0;
    raw.on('error', () => {});
    raw.on('message', (text) => frames.push(JSON.parse(String(text))));
    for (const event of ['message', 'close']) raw.on(event, () => waiters.forEach((look) => look()));
    /** Resolves with the close code. */
    const closed = new Promise<number>((resolve) => raw.on('close', resolve));
    await once(raw, 'open');

    /** The first frame that fits and was not taken before, whether it has come already or comes later. */
    function take(fits: (frame: Frame) => boolean): Promise<Frame> {
        return new Promise((resolve, reject) => {
            const look = () => {
                const frame = frames.find((candidate) => !taken.has(candidate) && fits(candidate));
                if (!frame && raw.readyState !== WebSocket.CLOSED) return;
                waiters.delete(look);
                if (!frame) return void closed.then((code) => reject(new Error(`The socket closed with ${code}`)));
                taken.add(frame);
                resolve(frame);
            };
            waiters.add(look);
            look();
        });
    }

    /** Gives the `ack` or `error` frame. */
    function ask(event: string, data?: unknown): Promise<Frame> {
        const ref = ++refs;
        raw.send(JSON.stringify({ event, data, ref }));
        return take((frame) => frame.ref === ref);
    }

    async function say(feedbackId: string, text: string, fields: object = {}): Promise<Message> {
        const { event, data } = await ask('message:send', { feedbackId, clientId: randomUUID(), text, ...fields });
        if (event !== 'ack') throw new Error(`message:send gave ${JSON.stringify(data)}`);
        return data;
    }

    return {
        raw,
        frames,
        closed,
        ask,
        say,
        /** The data of the next event of this name. */
        next: async (event: string, fits: (data: any) => boolean = () => true) =>
            (await take((frame) => frame.event === event && fits(frame.data))).data,
        /** Every event that this server has sent so far. */
        async events() {
            await ask('ping');
            return frames.filter(({ event }) => event.includes(':'));
        },
        close: () => raw.close()
    };
}

export async function connectAs(server: { url: string }, user: { sessionToken: string }): Promise<TestSocket> {
    const socket = await openSocket(server);
    socket.raw.send(JSON.stringify({ event: 'auth', data: { token: user.sessionToken } }));
    await socket.next('ready');
    return socket;
}
