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
    /** The user's id, and those of the places in whose teams they are. */
    channels: string[];
    send: (text: string) => void;
    /** Also drops the frames that are still waiting. */
    close: (code: number) => void;
}

/** This process's signed-in sockets, by the channels that they hear. */
export class Sockets {
    private readonly byChannel = new Map<string, Set<Listener>>();

    add(listener: Listener): void {
        for (const oldest of this.of(listener.caller.id).slice(0, 1 - MOST_SOCKETS_PER_USER)) {
            oldest.close(closeCodes.tooFast);
        }
        this.tune(listener, listener.channels);
        listener.socket.once('close', () => this.tune(listener, []));
    }

    /** From now on the socket hears these channels, and no others. */
    tune(listener: Listener, channels: string[]): void {
        for (const channel of listener.channels) {
            this.byChannel.get(channel)?.delete(listener);
            if (this.byChannel.get(channel)?.size === 0) this.byChannel.delete(channel);
        }
        listener.channels = listener.socket.readyState === listener.socket.CLOSED ? [] : channels;
        for (const channel of listener.channels) {
            this.byChannel.set(channel, (this.byChannel.get(channel) ?? new Set()).add(listener));
        }
    }

    has(channel: string): boolean {
        return this.byChannel.has(channel);
    }

    of(channel: string): Listener[] {
        return [...(this.byChannel.get(channel) ?? [])];
    }

    send(channels: string[], frame: ServerFrame): void {
        const text = JSON.stringify(frame);
        for (const channel of channels) for (const listener of this.of(channel)) listener.send(text);
    }

    close(code: number, channels: Iterable<string> = this.byChannel.keys()): void {
        for (const channel of channels) for (const listener of this.of(channel)) listener.close(code);
    }
}
