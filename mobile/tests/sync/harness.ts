import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { SOCKET_PATH } from '@quietword/contract';
import WebSocket from 'ws';

import { ApiError } from '@util/api/ApiError';
import { createClient, tokensOf } from '@util/api/client';
import { createTransport } from '@util/api/transport';
import { openLoop } from '@util/loop/openLoop';

const HERE = { lat: 40.4168, lng: -3.7038 };
const timing = { heartbeatMs: 1000, answerWithinMs: 20_000, firstRetryMs: 2, graceMs: 50 };

export async function startServer() {
    const cwd = fileURLToPath(new URL('../../..', import.meta.url));
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/tests/support/standIn.ts'], {
        cwd,
        stdio: ['pipe', 'pipe', 'inherit']
    });
    for await (const line of createInterface(child.stdout)) {
        if (line.includes('"operator"'))
            return { ...JSON.parse(line), stop: () => (child.stdin.end(), once(child, 'exit')) };
    }
    throw new Error('The server did not start');
}

export function clientOf(transport, session) {
    let tokens = session && tokensOf(session);
    const vault = {
        read: async () => tokens,
        write: async (next) => void (tokens = next),
        exclusively: (job) => job()
    };
    return createClient({ transport, vault, userId: session?.user.id ?? null, onSessionEnded: () => (tokens = null) });
}

/** A user's phone: the app's own loop over a network that loses what `network.loses()` says. */
export async function newPhone(server, role, network = { loses: () => false }) {
    const direct = createTransport(server.url);
    const body = { email: `${randomUUID()}@example.com`, password: 'sample-password', displayName: 'Sample', role };
    const session = await clientOf(direct, null).call('signUp', { body });
    const stored = new Map();
    const storage = {
        getItem: async (key) => stored.get(key) ?? null,
        setItem: async (key, value) => void stored.set(key, value),
        removeItem: async (key) => void stored.delete(key),
        getAllKeys: async () => [...stored.keys()]
    };
    const lossy = async (...request) => {
        if (network.loses()) throw new ApiError('offline');
        const reply = await direct(...request);
        if (network.loses()) throw new ApiError('offline');
        return reply;
    };
    function newSocket() {
        const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
        const emit = socket.emit.bind(socket);
        let isCut = false;
        socket.emit = (event, ...data) => {
            if (event !== 'message' || !(isCut ||= network.loses())) return emit(event, ...data);
            socket.terminate();
            return false;
        };
        return socket;
    }
    const photos = { formOf: async () => null, discard: () => undefined };
    const open = () =>
        openLoop({
            userId: session.user.id,
            isParty: true,
            client: clientOf(lossy, session),
            storage,
            photos,
            newSocket,
            timing
        });
    const phone = {
        session,
        stored,
        call: clientOf(direct, session).call,
        loop: await open(),
        async restart() {
            phone.loop.close();
            phone.loop = await open();
        }
    };
    return phone;
}

export async function newPlace(server, owner) {
    const transport = createTransport(server.url);
    server.operatorSession ??= await clientOf(transport, null).call('signIn', { body: server.operator });
    const { id } = await owner.call('createPlace', {
        body: { name: 'Sample café', kind: 'business', address: 'Sample street', ...HERE }
    });
    await clientOf(transport, server.operatorSession).call('reviewPlace', {
        params: { id },
        body: { status: 'active' }
    });
    return id;
}

export function ratingOf(placeId) {
    const rating = {
        placeId,
        score: 2,
        opinionType: 'complaint',
        text: 'The soup was cold.',
        recommend: false,
        position: { ...HERE, accuracy: 10 }
    };
    return { kind: 'rating', clientId: randomUUID(), placeName: 'Sample café', rating, photoUri: null };
}
