import { clientEvents, closeCodes, type ServerFrame } from '@quietword/contract';

import { channelsHeardBy } from '../access/audience';
import { ApiError, apiErrorOf, validated } from '../http/errors';
import { type Listener, senderOn } from '../live/sockets';
import { actOn, type Frame, readFrame } from './frames';

import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';

const SIGN_IN_WITHIN_MS = 5000;
const MOST_BYTES_BEFORE_FIRST_FRAME = 16 * 1024;
const MOST_WAITING_FRAMES = 16;
const FRAMES_PER_USER: RateLimit = { name: 'frames', most: 1800, windowMs: 60_000 };

const rechecks = new WeakMap<Listener, Promise<void>>();

async function takeUpChanges({ db, callers, live }: Services, listener: Listener): Promise<void> {
    const caller = await callers.ofSession(listener.caller.sessionId);
    // A guest's session can move to an account.
    if (caller?.id !== listener.caller.id) return listener.close(closeCodes.unauthorized);
    listener.caller = caller;

    const channels = await channelsHeardBy(db, caller);
    if (channels.join() === listener.channels.join()) return;
    live.sockets.tune(listener, channels);
    const placeIds = channels.filter((channel) => channel !== caller.id);
    listener.send(JSON.stringify({ event: 'team:changed', data: { placeIds } } satisfies ServerFrame));
}

/** Takes up a change to the user or their teams, or closes the socket if its session has ended. */
export function recheck(services: Services, listener: Listener): Promise<void> {
    // In turn, so that an older answer can't undo a removal.
    const done = Promise.resolve(rechecks.get(listener))
        .then(() => takeUpChanges(services, listener))
        .catch(() => listener.close(closeCodes.catchUp));
    rechecks.set(listener, done);
    return done;
}

/**
 * Serves one socket: an `auth` frame, and then the others, one at a time in the order sent. Gives a way to end it
 * that first answers the frame under way.
 */
export function serveSocket(services: Services, socket: WebSocket, stream: Socket): () => Promise<void> {
    const { db, callers, live, limiter, log } = services;
    let listener: Listener | undefined;
    let lastFrame = Promise.resolve();
    let waiting = 0;
    let dismissed = false;

    const sendText = senderOn(socket, stream);
    const send = (frame: ServerFrame): void => sendText(JSON.stringify(frame));

    function close(code: number): void {
        dismissed = true;
        socket.close(code);
        socket.resume();
    }

    async function signIn({ event, data }: Frame): Promise<null> {
        const changesBefore = callers.changeCount();
        const caller = event === 'auth' && (await callers.find(validated(clientEvents.auth, data).token));
        if (!caller) throw new ApiError('unauthorized');

        const channels = await channelsHeardBy(db, caller);
        clearTimeout(deadline);
        listener = { socket, caller, channels, close, send: sendText };
        live.sockets.add(listener);
        send({ event: 'ready', data: { serverTime: new Date().toISOString() } });
        if (callers.changeCount() !== changesBefore) await recheck(services, listener);
        return null;
    }

    async function answer(text: string): Promise<void> {
        let ref: Frame['ref'];
        try {
            const frame = readFrame(text);
            ref = frame.ref;
            const data = await (listener ? actOn(services, listener.caller, frame) : signIn(frame));
            if (ref != null) send({ event: 'ack', data, ref });
        } catch (error) {
            const { detail } = apiErrorOf(error, log);
            send({ event: 'error', data: detail, ref: ref ?? undefined });
            // An outage must not look like a refused token, or the app would sign its user out.
            const isOurFault = detail.code === 'unavailable' || detail.code === 'internal';
            if (!listener) close(isOurFault ? closeCodes.catchUp : closeCodes.unauthorized);
        }
    }

    function countFrame(): void {
        try {
            if (listener) limiter.take(FRAMES_PER_USER, listener.caller.id);
        } catch {
            close(closeCodes.tooFast);
        }
    }

    let bytesBeforeFirstFrame = 0;
    function watchFirstFrame(chunk: Buffer): void {
        bytesBeforeFirstFrame += chunk.length;
        if (bytesBeforeFirstFrame > MOST_BYTES_BEFORE_FIRST_FRAME && waiting === 0) socket.terminate();
    }
    stream.on('data', watchFirstFrame);
    socket.once('message', () => stream.off('data', watchFirstFrame));

    const deadline = setTimeout(() => close(closeCodes.unauthorized), SIGN_IN_WITHIN_MS);
    socket.once('close', () => clearTimeout(deadline));

    socket.on('ping', (data) => {
        countFrame();
        if (socket.bufferedAmount === 0) socket.pong(data);
    });

    socket.on('message', (data) => {
        if (dismissed) return;
        // A sender who is faster than the database waits in the network's buffers, not in our memory.
        if (++waiting >= MOST_WAITING_FRAMES) socket.pause();
        lastFrame = lastFrame.then(async () => {
            countFrame();
            if (!dismissed) await answer(String(data));
            if (--waiting === 0) socket.resume();
        });
    });

    return async () => {
        dismissed = true;
        await lastFrame;
        close(closeCodes.catchUp);
    };
}
