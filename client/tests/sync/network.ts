import { SOCKET_PATH } from '@quietword/contract';
import WebSocket from 'ws';

import { ApiError } from '../../src/api/ApiError';
import { createTransport } from '../../src/api/transport';

export type Fault = 'request lost' | 'reply lost' | 'frame lost going out' | 'frame lost coming in' | 'frame doubled';

/** The way from one phone to the real server. Each call and frame meets the faults that `strikes` says. */
export function newNetwork(url: string) {
    const direct = createTransport(url);
    const sockets = new Set<WebSocket>();
    const network = {
        strikes: (_fault: Fault, _what: string) => false,
        /** Which frames the server answers with an internal error. */
        failsOn: (_data) => false,
        /** The `clientId` of each rating and message that reached the server, repeats included. */
        delivered: [] as string[],

        async transport(route, parts, token) {
            if (network.strikes('request lost', route.path)) throw new ApiError('offline');
            if (parts.body?.clientId) network.delivered.push(parts.body.clientId);
            const reply = await direct(route, parts, token);
            if (network.strikes('reply lost', route.path)) throw new ApiError('offline');
            return reply;
        },

        // TCP loses nothing in the middle, so a lost frame ends its socket.
        newSocket() {
            const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
            const [emit, send] = [socket.emit.bind(socket), socket.send.bind(socket)];
            let isCut = false;
            const cuts = (fault: Fault, event: string) =>
                (isCut ||= network.strikes(fault, event)) && (socket.terminate(), true);
            socket.send = (text: string) => {
                const { event, data, ref } = JSON.parse(text);
                if (network.failsOn(data))
                    return void setTimeout(
                        emit,
                        0,
                        'message',
                        JSON.stringify({ event: 'error', data: { code: 'internal' }, ref }),
                        false
                    );
                if (cuts('frame lost going out', event)) return;
                if (data?.clientId) network.delivered.push(data.clientId);
                send(text);
            };
            socket.emit = (name, ...data) => {
                if (name !== 'message') return emit(name, ...data);
                const { event } = JSON.parse(String(data[0]));
                if (cuts('frame lost coming in', event)) return false;
                if (network.strikes('frame doubled', event)) emit(name, ...data);
                return emit(name, ...data);
            };
            sockets.add(socket.on('close', () => sockets.delete(socket)));
            return socket;
        },

        cut() {
            network.strikes = () => true;
            sockets.forEach((socket) => socket.terminate());
        },
        mend() {
            network.strikes = () => false;
        }
    };
    return network;
}
