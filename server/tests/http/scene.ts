import { createECDH, randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { hashToken } from '../../src/access/tokens';
import { fromNow } from '../../src/database/queries';
import {
    callOf,
    MADRID,
    makeGuest,
    makeMember,
    makeOffer,
    makePlace,
    makeQuestion,
    makeSpot,
    makeUser,
    rate,
    ratingOf
} from '../support/fixtures';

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
        guest: await makeGuest(server),
        member: await makeUser(server, 'business'),
        exMember: await makeUser(server, 'business'),
        operator: await makeUser(server, 'operator'),
        roleless: await makeUser(server, null)
    };
    const { author, owner, member, exMember } = users;
    const bystander = await makeUser(server, 'consumer');
    const [place, unrated] = [await makePlace(server, owner), await makePlace(server, owner)];
    const colleague = await makeMember(server, owner, place);
    await makeMember(server, owner, unrated, member);
    for (const person of [member, exMember]) await makeMember(server, owner, place, person);
    await server.ok(owner, 'removeMember', { params: { id: place.id, userId: exMember.id } });
    const invitation = { token: (await server.ok(owner, 'createInvitation', { params: unrated })).token };
    const spot = await makeSpot(server, owner, place);
    const offer = await makeOffer(server, place);
    const question = await makeQuestion(server, unrated, { type: 'text' });
    const photo = await server.ok(author, 'uploadPhoto', uploadOf());
    const { feedback, reward } = await rate(server, author, place, { photoId: photo.id });
    const flag = await server.db
        .insertInto('flags')
        .values({ kind: 'place', reason: 'Sample', placeId: place.id, accusedId: owner.id })
        .returning('id')
        .executeTakeFirstOrThrow();
    const burst = await server.db
        .insertInto('flags')
        .values({ kind: 'burst', reason: '', placeId: place.id })
        .returning('id')
        .executeTakeFirstOrThrow();
    const given = await server.ok(owner, 'grantReward', { params: feedback, body: { offerId: offer.id } });
    const code = '123456';
    await server.db
        .insertInto('emailCodes')
        .values({
            userId: author.id,
            email: author.email!,
            codeHash: hashToken(author.id + code),
            expiresAt: fromNow(600_000)
        })
        .execute();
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

    const keys = {
        p256dh: createECDH('prime256v1').generateKeys('base64url'),
        auth: randomBytes(16).toString('base64url')
    };
    const target = { target: 'es' };
    const upTo = feedback.movedAt;

    const requests: Record<RouteName, Request> = {
        health: {},
        getSite: {},
        getTerms: {},
        signUp: { body: { email: `new.${email}`, password, displayName: 'Ana', role: 'consumer', language: 'es' } },
        signIn: { body: server.operator },
        requestLink: { body: { email, language: 'es', placeId: place.id } },
        exchangeLink: { body: { token } },
        refreshSession: { body: { refreshToken: bystander.refreshToken } },
        startGuest: { body: { language: 'es' } },
        describeLink: { body: { token } },
        setCookie: { body: { refreshToken: bystander.refreshToken } },
        refreshByCookie: { body: {}, headers: { cookie: `quietword_refresh=${bystander.refreshToken}` } },
        revokeSession: { body: { sessionToken: bystander.sessionToken } },
        signOut: {},
        getMe: {},
        changeMe: {
            body: { displayName: 'Ana', language: 'de', role: undefined, notifyByPush: true, notifyByMail: false }
        },
        deleteMe: {},
        requestEmailCode: { body: { email } },
        confirmEmail: { body: { code, displayName: undefined, fresh: undefined } },
        exportMe: {},
        previewDeletion: {},
        setPassword: { body: { password, currentPassword: password } },
        setDevice: { body: { platform: 'ios', token } },
        clearDevice: {},
        getDevice: {},
        testDevice: {},
        getPushKey: {},
        setWebPush: { body: { endpoint: `https://fcm.googleapis.com/fcm/send/${token}`, keys } },
        listReach: at(place),
        listMyPlaces: { query: page },
        createPlace: { body: placeBody },
        changePlace: at(place, placeBody),
        closePlace: at(place),
        reopenPlace: at(place),
        previewPlaceDeletion: at(place),
        deletePlace: at(unrated),
        findPlaces: { query: { ...MADRID, radius: 900, kind: 'business', q: 'cafe', ...page } },
        getPlace: at(place),
        getPlaces: { query: { ids: place.id } },
        setQuestions: at(place, { questions: [{ id: undefined, text: 'Clean?', type: 'yesno', phraseKey: null }] }),
        geocode: { query: { q: 'Calle Mayor' } },
        getTimeZone: { query: MADRID },
        findTimeZones: { query: { q: 'Madrid' } },
        checkPin: { query: { ...MADRID, address: place.address } },
        uploadPhoto: uploadOf(),
        getPhoto: at(photo),
        submitCall: { body: callOf(spot, { ...opinion, ageMs: 5, position: { ...MADRID, accuracy: 12 } }) },
        submitFeedback: {
            body: {
                ...ratingOf(unrated, opinion),
                ageMs: 5,
                spotCode: spot.code,
                deviceId: token,
                answers: { [question.id]: 'Fine' }
            }
        },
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
        openFeedback: at(feedback, { upTo }),
        markSeen: at(feedback, { upTo }),
        takeFeedback: at(feedback, { from: member.id }),
        handleFeedback: at(feedback),
        attachPhoto: at(feedback, { photoId: photo.id }),
        resolveFeedback: at(feedback),
        reopenFeedback: at(feedback),
        listMessages: { ...at(feedback), query: page },
        block: at(feedback),
        unblock: at(feedback),
        getInboxSummary: { query: { placeId: place.id } },
        getWaiting: { query: { placeId: place.id } },
        listWaiting: { query: { placeId: place.id, ...page } },
        getUnread: {},
        listOffers: { ...at(place), query: page },
        createOffer: at(place, offerBody),
        changeOffer: at(offer, { ...offerBody, active: true }),
        grantReward: at(feedback, { offerId: offer.id, clientId: token }),
        listRewards: { query: page },
        redeemReward: { body: { code: reward!.code } },
        listRedemptions: { query: page },
        getReport: report,
        exportReport: report,
        listAnswers: { query: { placeId: unrated.id, questionId: question.id, days: 7, ...page } },
        exportFeedback: { query: { ...report.query, language: 'es', decimalMark: ',' } },
        flagPlace: at(place, { reason: 'Closed' }),
        flagThread: at(feedback, { reason: 'Rude' }),
        reviewPlace: at(place, { status: 'active', reason: 'Fine' }),
        listQueuedPlaces: { query: { status: 'active', q: 'cafe', ...page } },
        listFlags: { query: page },
        dismissFlag: at(flag),
        listUsers: { query: { suspended: false, q: 'sample', ...page } },
        reviewUser: at(bystander, { suspended: true }),
        reviewGroup: at(burst, { suspended: true, reason: 'Sample' }),
        listSuspendedGroups: { query: page },
        createInvitation: at(place),
        revokeInvitations: at(place),
        previewInvitation: { body: invitation },
        acceptInvitation: { body: { ...invitation, clientId: token } },
        listMembers: { ...at(place), query: page },
        listSpots: { ...at(place), query: page },
        removeMember: { params: { id: place.id, userId: colleague.id } },
        listWorkplaces: { query: page },
        getDuty: {},
        getTranslator: {},
        setDuty: { body: { onDuty: false } },
        createSpots: at(place, { kind: 'table', labels: ['1'] }),
        replaceSpot: at(spot, { code: spot.code }),
        deleteSpot: at(spot),
        getCard: { query: { code: spot.code, placeId: undefined } },
        previewCard: { query: { code: undefined, placeId: place.id } },
        translateFeedback: at(feedback, { ...target, messageId: undefined, questionId: undefined }),
        translateReward: at(reward!, target),
        translateOffer: at(offer, target)
    };
    /** For what works only once, and must work for the owner too. */
    const ofMember: Partial<typeof requests> = { redeemReward: { body: { code: given.code } } };
    return { users, feedback, reward: reward!, requests, ofMember };
}
