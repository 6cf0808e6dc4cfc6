import type { ServerFrame } from '@quietword/contract';
import type { WebSocket } from 'ws';

// Several of the largest frames. A reader that falls further behind is cut off, and catches up when it returns.
const MOST_UNSENT_BYTES = 1024 * 1024;

export function sendText(socket: WebSocket, text: string): void {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    else socket.send(text);
}

export interface Listener {
    socket: WebSocket;
    sessionId: string;
}

/** This process's signed-in sockets. */
export class Sockets {
    private readonly byUser = new Map<string, Set<Listener>>();

    add(userId: string, listener: Listener): void {
        const listeners = this.byUser.get(userId) ?? new Set();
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
        for (const { socket } of this.of(userId)) sendText(socket, text);
    }

    close(code: number, userIds: Iterable<string> = this.byUser.keys()): void {
        for (const userId of userIds) for (const { socket } of this.of(userId)) socket.close(code);
    }
}
