import { closeCodes, type ServerFrame } from '@quietword/contract';

import type { Caller } from '../http/caller';
import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';

const MOST_SOCKETS_PER_USER = 50;
// Several of the largest frames. A reader that falls further behind is cut off, and catches up when it returns.
const MOST_UNSENT_BYTES = 1024 * 1024;

/** Frames that are sent together, such as a message and its thread, leave in one write, ahead of any HTTP reply. */
export function senderOn(socket: WebSocket, stream: Socket): (text: string) => void {
    return (text) => {
        if (!stream.writableCorked) {
            if (socket.bufferedAmount > MOST_UNSENT_BYTES) return socket.terminate();
            stream.cork();
            queueMicrotask(() => stream.uncork());
        }
        socket.send(text);
    };
}

export interface Listener {
    socket: WebSocket;
    caller: Caller;
    send: (text: string) => void;
    /** Also drops the frames that are still waiting. */
    close: (code: number) => void;
}

/** This process's signed-in sockets. */
export class Sockets {
    private readonly byUser = new Map<string, Set<Listener>>();

    add(listener: Listener): void {
        if (listener.socket.readyState === listener.socket.CLOSED) return;
        const userId = listener.caller.id;
        const listeners = this.byUser.get(userId) ?? new Set();
        for (const oldest of this.of(userId).slice(0, 1 - MOST_SOCKETS_PER_USER)) oldest.close(closeCodes.tooFast);
        this.byUser.set(userId, listeners.add(listener));
        listener.socket.once('close', () => {
            listeners.delete(listener);
            if (listeners.size === 0) this.byUser.delete(userId);
        });
    }

    has(userId: string): boolean {
        return this.byUser.has(userId);
    }

    of(userId: string): Listener[] {
        return [...(this.byUser.get(userId) ?? [])];
    }

    send(userId: string, frame: ServerFrame): void {
        const text = JSON.stringify(frame);
        for (const listener of this.of(userId)) listener.send(text);
    }

    close(code: number, userIds: Iterable<string> = this.byUser.keys()): void {
        for (const userId of userIds) for (const listener of this.of(userId)) listener.close(code);
    }
}
