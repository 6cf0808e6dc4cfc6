import { API_PREFIX, clientEvents, closeCodes, type RouteName, routes } from '@quietword/contract';
import { describe, expect, it } from 'vitest';

import { MADRID, rate } from '../support/fixtures';
import { connectAs, openSocket } from '../support/sockets';
import { useServer } from '../support/useServer';
import { makeScene } from './scene';

const server = useServer();

// Those who must be refused come first, while there is still something to take.
const OUTSIDERS = ['stranger', 'roleless', 'guest', 'otherConsumer', 'otherManager', 'exMember'] as const;
const COLUMNS = [...OUTSIDERS, 'operator', 'member', 'author', 'owner'] as const;
const ANYONE = 'ok ok ok ok ok ok ok ok ok ok';
const SIGNED_IN = '401 ok ok ok ok ok ok ok ok ok';
const ANY_ROLE = '401 403 ok ok ok ok ok ok ok ok';
const ANY_CONSUMER = '401 403 ok ok 403 403 403 403 ok 403';
const ANY_MANAGER = '401 403 403 403 ok ok 403 ok 403 ok';
const ANY_PARTY = '401 403 ok ok ok ok 403 ok ok ok';
const OPERATOR = '401 403 403 403 403 403 ok 403 403 403';
const AUTHOR = '401 403 404 404 403 403 403 403 ok 403';
const OWNER = '401 403 403 403 404 404 403 403 403 ok';
const STAFF = '401 403 403 403 404 404 403 ok 403 ok';
const OWNER_OR_OPERATOR = '401 403 403 403 404 404 ok 403 403 ok';
const BOTH_PARTIES = '401 403 404 404 404 404 403 ok ok ok';
const READERS = '401 403 404 404 404 404 ok ok ok ok';
/** With no translator, whoever may read the text gets 503. */
const withoutTranslator = (row: string) => row.replaceAll('ok', '503');

const MATRIX: Record<RouteName, string> = {
    health: ANYONE,
    getSite: ANYONE,
    getTerms: ANYONE,
    signUp: 'ok 409 409 409 409 409 409 409 409 409',
    signIn: ANYONE,
    requestLink: ANYONE,
    exchangeLink: 'ok 401 401 401 401 401 401 401 401 401',
    refreshSession: ANYONE,
    startGuest: ANYONE,
    describeLink: ANYONE,
    setCookie: ANYONE,
    refreshByCookie: ANYONE,
    revokeSession: ANYONE,
    signOut: SIGNED_IN,
    getMe: SIGNED_IN,
    changeMe: SIGNED_IN,
    requestEmailCode: SIGNED_IN,
    confirmEmail: '401 400 400 400 400 400 400 400 ok 400',
    exportMe: SIGNED_IN,
    deleteMe: SIGNED_IN,
    previewDeletion: SIGNED_IN,
    setPassword: '401 ok 403 ok ok ok ok ok ok ok',
    setDevice: SIGNED_IN,
    clearDevice: SIGNED_IN,
    getDevice: SIGNED_IN,
    testDevice: SIGNED_IN,
    setWebPush: SIGNED_IN,
    getPushKey: ANYONE,
    listReach: STAFF,
    listMyPlaces: ANY_MANAGER,
    createPlace: ANY_MANAGER,
    changePlace: OWNER,
    closePlace: OWNER,
    reopenPlace: OWNER,
    previewPlaceDeletion: OWNER,
    deletePlace: OWNER,
    findPlaces: SIGNED_IN,
    getPlace: SIGNED_IN,
    getPlaces: SIGNED_IN,
    setQuestions: OWNER,
    geocode: SIGNED_IN,
    getTimeZone: ANY_MANAGER,
    findTimeZones: ANY_MANAGER,
    checkPin: '401 403 403 403 ok ok ok ok 403 ok',
    uploadPhoto: ANY_PARTY,
    getPhoto: '401 404 404 404 404 404 ok ok ok ok',
    submitFeedback: ANY_CONSUMER,
    submitCall: ANY_CONSUMER,
    listFeedback: ANY_ROLE,
    getFeedback: READERS,
    changeFeedback: AUTHOR,
    deleteFeedback: AUTHOR,
    openFeedback: STAFF,
    takeFeedback: STAFF,
    handleFeedback: STAFF,
    markSeen: AUTHOR,
    attachPhoto: AUTHOR,
    resolveFeedback: AUTHOR,
    reopenFeedback: BOTH_PARTIES,
    listMessages: READERS,
    block: BOTH_PARTIES,
    unblock: BOTH_PARTIES,
    getInboxSummary: ANY_MANAGER,
    getWaiting: ANY_MANAGER,
    listWaiting: ANY_MANAGER,
    getUnread: ANY_ROLE,
    listOffers: STAFF,
    createOffer: OWNER,
    changeOffer: OWNER,
    grantReward: STAFF,
    listRewards: ANY_CONSUMER,
    redeemReward: STAFF,
    listRedemptions: ANY_MANAGER,
    getReport: OWNER_OR_OPERATOR,
    exportReport: OWNER_OR_OPERATOR,
    listAnswers: OWNER_OR_OPERATOR,
    exportFeedback: OWNER_OR_OPERATOR,
    flagPlace: ANY_PARTY,
    flagThread: BOTH_PARTIES,
    reviewPlace: OPERATOR,
    listQueuedPlaces: OPERATOR,
    listFlags: OPERATOR,
    dismissFlag: OPERATOR,
    listUsers: OPERATOR,
    reviewUser: OPERATOR,
    reviewGroup: OPERATOR,
    listSuspendedGroups: OPERATOR,
    createInvitation: OWNER,
    revokeInvitations: OWNER,
    previewInvitation: ANYONE,
    acceptInvitation: '401 403 403 403 ok 404 403 404 403 404',
    listMembers: STAFF,
    removeMember: OWNER,
    listWorkplaces: ANY_MANAGER,
    getDuty: ANY_MANAGER,
    setDuty: ANY_MANAGER,
    createSpots: OWNER,
    listSpots: OWNER,
    replaceSpot: OWNER,
    deleteSpot: OWNER,
    getCard: ANYONE,
    getTranslator: ANYONE,
    previewCard: STAFF,
    translateFeedback: withoutTranslator(READERS),
    translateReward: withoutTranslator('401 403 404 404 404 404 404 ok ok ok'),
    translateOffer: withoutTranslator(ANY_ROLE)
};

const SOCKET_MATRIX: Record<keyof typeof clientEvents, string> = {
    auth: `unauthorized${' invalid'.repeat(9)}`,
    ping: `unauthorized${' ok'.repeat(9)}`,
    'message:send': 'unauthorized forbidden not_found not_found not_found not_found forbidden ok ok ok',
    'message:read': 'unauthorized forbidden not_found not_found not_found not_found forbidden ok ok ok'
};

describe('every route', () => {
    it.each(Object.keys(routes) as RouteName[])('%s admits only whom its row names', async (name) => {
        expect(server.app.hasRoute({ method: routes[name].method, url: API_PREFIX + routes[name].path })).toBe(true);
        const { users, requests, ofMember, feedback, reward } = await makeScene(server);
        const results = [];
        for (const who of COLUMNS) {
            const request = (who === 'member' && ofMember[name]) || requests[name];
            const { status, body } = await server.call(who === 'stranger' ? null : users[who], name, request);
            results.push(status < 300 ? 'ok' : status);

            const hidden = ['passwordHash'];
            if (who !== 'author' && name !== 'submitFeedback') hidden.push('consumerLat');
            if (who !== 'author' && who !== 'operator') hidden.push(users.author.email!);
            if (OUTSIDERS.includes(who as never)) hidden.push(feedback.id, reward.code, users.author.id);
            for (const secret of hidden)
                expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), who).not.toContain(secret);
        }
        expect(results.join(' ')).toBe(MATRIX[name]);
    });
});

describe('every socket event', () => {
    it.each(Object.keys(clientEvents))('%s admits only whom its row names', async (event) => {
        const { users, feedback } = await makeScene(server);
        const { id: upTo } = await (await connectAs(server, users.owner)).say(feedback.id, 'Sorry');
        const data = { token: 'wrong', feedbackId: feedback.id, clientId: 'one', text: 'Hello', upTo };
        const results = [];
        for (const who of COLUMNS) {
            const socket = await (who === 'stranger' ? openSocket(server) : connectAs(server, users[who]));
            const reply = await socket.ask(event, data);
            results.push(reply.event === 'ack' ? 'ok' : reply.data.code);
            if (who === 'stranger') expect(await socket.closed).toBe(closeCodes.unauthorized);
        }
        expect(results.join(' ')).toBe(SOCKET_MATRIX[event]);
    });
});

it('tells every event of a thread to its two sides, and to nobody else', async () => {
    const { users, feedback } = await makeScene(server);
    const listeners = COLUMNS.filter((who) => who !== 'stranger');
    const sockets = await Promise.all(listeners.map((who) => connectAs(server, users[who])));
    const [author, owner] = sockets.slice(-2);

    await server.ok(users.author, 'deleteFeedback', { params: feedback });
    const { id } = (await rate(server, users.author, { id: feedback.placeId, ...MADRID })).feedback;
    await author.ask('message:read', { feedbackId: id, upTo: (await owner.say(id, 'Sorry')).id });

    const all = ['feedback:deleted', 'feedback:new', 'message:new', 'feedback:state', 'message:read', 'feedback:state'];
    for (const [index, who] of listeners.entries()) {
        const events = await sockets[index].events();
        expect(
            events.map(({ event }) => event),
            who
        ).toEqual(['member', 'author', 'owner'].includes(who) ? all : []);
        expect(JSON.stringify(events).includes('consumerLat'), who).toBe(who === 'author');
    }
});
