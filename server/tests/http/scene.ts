import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { hashToken } from '../../src/accounts/tokens';
import { fromNow } from '../../src/database/queries';
import { MADRID, makeOffer, makePlace, makeQuestion, makeUser, rate, ratingOf } from '../support/fixtures';

import type { Request } from '../support/requests';
import type { TestServer } from '../support/server';
import type { RouteName } from '@quietword/contract';

const picture = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
    .png()
    .toBuffer();

export function uploadOf(bytes: Buffer = picture): Request {
    const head = '--edge\r\ncontent-disposition: form-data; name="photo"; filename="a.png"\r\n\r\n';
    return {
        body: Buffer.concat([head, bytes, '\r\n--edge--\r\n'].map((part) => Buffer.from(part))),
        headers: { 'content-type': 'multipart/form-data; boundary=edge' }
    };
}

/** One of everything, and for every route a request that succeeds when the right person sends it. */
export async function makeScene(server: TestServer) {
    const users = {
        author: await makeUser(server, 'consumer'),
        owner: await makeUser(server, 'business'),
        otherConsumer: await makeUser(server, 'consumer'),
        otherManager: await makeUser(server, 'business'),
        operator: await makeUser(server, 'operator'),
        roleless: await makeUser(server, null)
    };
    const { author, owner } = users;
    const bystander = await makeUser(server, 'consumer');
    const [place, unrated] = [await makePlace(server, owner), await makePlace(server, owner)];
    const offer = await makeOffer(server, place);
    const question = await makeQuestion(server, unrated, { type: 'text' });
    const photo = await server.ok(author, 'uploadPhoto', uploadOf());
    const { feedback, reward } = await rate(server, author, place, { photoId: photo.id });
    const flag = await server.db
        .insertInto('flags')
        .values({ kind: 'place', reason: 'Sample', placeId: place.id, accusedId: owner.id })
        .returning('id')
        .executeTakeFirstOrThrow();
    const [token, email] = [randomUUID(), `${randomUUID()}@example.com`];
    await server.db
        .insertInto('signInLinks')
        .values({ tokenHash: hashToken(token), email, language: 'en', expiresAt: fromNow(600_000) })
        .execute();

    const at = ({ id }: { id: string }, body?: object): Request => ({ params: { id }, body });
    const password = 'sample password';
    const dates = { startsAt: '2030-01-01T10:00:00Z', endsAt: '2030-01-02T10:00:00Z' };
    const placeBody = {
        name: 'Fair',
        kind: 'event',
        address: 'Plaza 1',
        ...MADRID,
        ...dates,
        openingHours: '9-5',
        timeZone: 'UTC',
        logoId: null
    };
    const offerBody = {
        title: 'Off',
        description: '',
        kind: 'fixed',
        value: 2,
        currency: 'EUR',
        expiryDays: 7,
        stock: 3,
        auto: false
    };
    const opinion = { text: 'Cold soup', languageHint: 'en', phraseKeys: ['problem.cold'], photoId: null };
    const page = { cursor: undefined };
    const report = { query: { placeId: place.id, days: 7 } };

    const requests: Record<RouteName, Request> = {
        health: {},
        getSite: {},
        signUp: { body: { email: `new.${email}`, password, displayName: 'Ana', role: 'consumer', language: 'es' } },
        signIn: { body: server.operator },
        requestLink: { body: { email, language: 'es', placeId: place.id } },
        exchangeLink: { body: { token } },
        refreshSession: { body: { refreshToken: bystander.refreshToken } },
        signOut: {},
        getMe: {},
        changeMe: {
            body: { displayName: 'Ana', language: 'de', role: undefined, notifyByPush: true, notifyByMail: false }
        },
        deleteMe: {},
        previewDeletion: {},
        setPassword: { body: { password, currentPassword: password } },
        setDevice: { body: { platform: 'ios', token } },
        clearDevice: {},
        listMyPlaces: { query: page },
        createPlace: { body: placeBody },
        changePlace: at(place, placeBody),
        findPlaces: { query: { ...MADRID, radius: 900, kind: 'business', q: 'cafe', ...page } },
        getPlace: at(place),
        getPlaces: { query: { ids: place.id } },
        setQuestions: at(place, { questions: [{ id: undefined, text: 'Clean?', type: 'yesno', phraseKey: null }] }),
        geocode: { query: { q: 'Calle Mayor' } },
        getTimeZone: { query: MADRID },
        uploadPhoto: uploadOf(),
        getPhoto: at(photo),
        submitFeedback: { body: { ...ratingOf(unrated, opinion), ageMs: 5, answers: { [question.id]: 'Fine' } } },
        listFeedback: {
            query: {
                placeId: place.id,
                score: 2,
                opinionType: 'complaint',
                state: 'new',
                needsReply: true,
                unread: undefined,
                since: undefined,
                ...page
            }
        },
        getFeedback: at(feedback),
        changeFeedback: at(feedback, { ...opinion, score: 3, answers: {}, opinionType: 'criticism', recommend: true }),
        deleteFeedback: at(feedback),
        openFeedback: at(feedback),
        resolveFeedback: at(feedback),
        reopenFeedback: at(feedback),
        listMessages: { ...at(feedback), query: page },
        block: at(feedback),
        unblock: at(feedback),
        getInboxSummary: { query: { placeId: place.id } },
        listOffers: { ...at(place), query: page },
        createOffer: at(place, offerBody),
        changeOffer: at(offer, { ...offerBody, active: true }),
        grantReward: at(feedback, { offerId: offer.id, clientId: token }),
        listRewards: { query: page },
        redeemReward: { body: { code: reward!.code } },
        getReport: report,
        exportReport: report,
        flagPlace: at(place, { reason: 'Closed' }),
        flagThread: at(feedback, { reason: 'Rude' }),
        reviewPlace: at(place, { status: 'active', reason: 'Fine' }),
        listQueuedPlaces: { query: { status: 'active', q: 'cafe', ...page } },
        listFlags: { query: page },
        dismissFlag: at(flag),
        listUsers: { query: { suspended: false, q: 'sample', ...page } },
        reviewUser: at(bystander, { suspended: true })
    };
    return { users, feedback, reward: reward!, requests };
}
