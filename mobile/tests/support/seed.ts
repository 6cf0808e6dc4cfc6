import { randomUUID } from 'node:crypto';

import { createTransport, type RequestParts } from '@quietword/client/api/transport';
import { type RouteName, routes, type Session } from '@quietword/contract';

export const server: { url: string; operator: { email: string; password: string }; dataDir: string } = JSON.parse(
    process.env.STAND_IN!
);
export const PASSWORD = 'sample-password';
export const HERE = { lat: 40.4168, lng: -3.7038 };

const transport = createTransport(server.url);

/** Calls a route as someone outside the app under test. */
export function callAs(session: Session | null, name: RouteName, parts: RequestParts = {}): Promise<any> {
    return transport(routes[name], parts, session?.sessionToken);
}

export function makeUser(role: 'consumer' | 'business', fields = {}): Promise<Session> {
    const email = `${randomUUID()}@example.com`;
    return callAs(null, 'signUp', {
        body: { email, password: PASSWORD, displayName: `Sample ${role}`, role, ...fields }
    });
}

export function operatorSession(): Promise<Session> {
    return callAs(null, 'signIn', { body: server.operator });
}

/** An approved place. */
export async function makePlace(owner: Session, fields = {}) {
    const body = { name: 'Café Río', kind: 'business', address: 'Calle Mayor 1, Madrid', ...HERE, ...fields };
    const { id } = await callAs(owner, 'createPlace', { body });
    return callAs(await operatorSession(), 'reviewPlace', { params: { id }, body: { status: 'active' } });
}

/** A guest's complaint about a manager's place. */
export async function makeThread(fields = {}) {
    const [guest, owner] = await Promise.all([makeUser('consumer'), makeUser('business')]);
    const place = await makePlace(owner);
    const rating = { score: 2, opinionType: 'complaint', text: 'The soup was cold.', recommend: false, ageMs: 0 };
    const body = {
        ...rating,
        clientId: randomUUID(),
        placeId: place.id,
        position: { ...HERE, accuracy: 10 },
        ...fields
    };
    const { feedback } = await callAs(guest, 'submitFeedback', { body });
    return { guest, owner, place, feedback };
}
