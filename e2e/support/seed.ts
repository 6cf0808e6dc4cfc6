import { randomUUID } from 'node:crypto';

import type { Server } from './server';
import type { Place, RatingInput, RatingResult, RewardOffer, Session } from '@quietword/contract';

export interface Point {
    lat: number;
    lng: number;
}

export const PASSWORD = 'sample-password';
export const COMPLAINT = 'The soup was cold.';

const METRES_PER_DEGREE = 111_195;

export const newEmail = () => `${randomUUID()}@example.com`;

export const northOf = ({ lat, lng }: Point, metres: number): Point => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

export type Seed = ReturnType<typeof seedAt>;

/** Sets up, through the API, whatever a check takes as given. Its places are at `here`. */
export function seedAt(server: Server, here: Point) {
    async function call<Reply>(sender: Session | null, method: string, path: string, body?: object) {
        const response = await fetch(`${server.url}/api/v1${path}`, {
            method,
            headers: {
                ...(body && { 'content-type': 'application/json' }),
                ...(sender && { authorization: `Bearer ${sender.sessionToken}` })
            },
            body: JSON.stringify(body)
        });
        if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${await response.text()}`);
        const isJson = response.headers.get('content-type')?.includes('json');
        return (await (isJson ? response.json() : response.arrayBuffer())) as Reply;
    }

    const signUp = (role: string, displayName: string, language: string) =>
        call<Session>(null, 'POST', '/auth/signup', {
            email: newEmail(),
            password: PASSWORD,
            displayName,
            role,
            language
        });
    const operator = () => call<Session>(null, 'POST', '/auth/signin', server.operator);
    const pendingPlace = (owner: Session, name = 'Sample Café') =>
        call<Place>(owner, 'POST', '/places', { name, kind: 'business', address: 'Sample Street 1', ...here });

    return {
        call,
        operator,
        pendingPlace,
        consumer: (language = 'en') => signUp('consumer', 'Sample Guest', language),
        manager: (language = 'en') => signUp('business', 'Sample Manager', language),
        async place(owner: Session, name?: string) {
            const { id } = await pendingPlace(owner, name);
            return call<Place>(await operator(), 'POST', `/places/${id}/review`, { status: 'active' });
        },
        lastAutomaticOffer: (owner: Session, { id }: Place) =>
            call<RewardOffer>(owner, 'POST', `/places/${id}/offers`, {
                title: 'Free coffee',
                kind: 'gift',
                expiryDays: 30,
                stock: 1,
                auto: true
            }),
        rating: (consumer: Session, place: Place, fields: Partial<RatingInput> = {}) =>
            call<RatingResult>(consumer, 'POST', '/feedback', {
                clientId: randomUUID(),
                placeId: place.id,
                score: 2,
                opinionType: 'complaint',
                text: COMPLAINT,
                recommend: false,
                position: { ...here, accuracy: 10 },
                ...fields
            }),
        /** A browser has no push token, so this stands in for the user's phone. */
        async phone(user: Session, platform: 'ios' | 'android') {
            const token = randomUUID();
            await call(user, 'PUT', '/me/device', { platform, token });
            return () => server.pushes.filter((push) => push.token === token);
        },
        list: async <Item>(user: Session, path: string) => (await call<{ items: Item[] }>(user, 'GET', path)).items
    };
}
