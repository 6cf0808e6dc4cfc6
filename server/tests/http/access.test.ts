import { API_PREFIX, clientEvents, closeCodes, type RouteName, routes } from '@quietword/contract';
import { describe, expect, it } from 'vitest';

import { connectAs, openSocket } from '../support/sockets';
import { useServer } from '../support/useServer';
import { makeScene } from './scene';

const server = useServer();

// Those who must be refused come first, while there is still something to take.
const COLUMNS = ['stranger', 'roleless', 'otherConsumer', 'otherManager', 'operator', 'author', 'owner'] as const;
const ANYONE = 'ok ok ok ok ok ok ok';
const SIGNED_IN = '401 ok ok ok ok ok ok';
const ANY_CONSUMER = '401 403 ok 403 403 ok 403';
const ANY_MANAGER = '401 403 403 ok 403 403 ok';
const ANY_PARTY = '401 403 ok ok 403 ok ok';
const OPERATOR = '401 403 403 403 ok 403 403';
const AUTHOR = '401 403 404 403 403 ok 403';
const OWNER = '401 403 403 404 403 403 ok';
const OWNER_OR_OPERATOR = '401 403 403 404 ok 403 ok';
const BOTH_PARTIES = '401 403 404 404 403 ok ok';
const READERS = '401 403 404 404 ok ok ok';

const MATRIX: Record<RouteName, string> = {
    health: ANYONE,
    getSite: ANYONE,
    signUp: 'ok 409 409 409 409 409 409',
    signIn: ANYONE,
    requestLink: ANYONE,
    exchangeLink: 'ok 401 401 401 401 401 401',
    refreshSession: ANYONE,
    signOut: SIGNED_IN,
    getMe: SIGNED_IN,
    changeMe: SIGNED_IN,
    deleteMe: SIGNED_IN,
    previewDeletion: SIGNED_IN,
    setPassword: SIGNED_IN,
    setDevice: SIGNED_IN,
    clearDevice: SIGNED_IN,
    listMyPlaces: ANY_MANAGER,
    createPlace: ANY_MANAGER,
    changePlace: OWNER,
    findPlaces: SIGNED_IN,
    getPlace: SIGNED_IN,
    getPlaces: SIGNED_IN,
    setQuestions: OWNER,
    geocode: SIGNED_IN,
    getTimeZone: ANY_MANAGER,
    uploadPhoto: ANY_PARTY,
    getPhoto: '401 404 404 404 ok ok ok',
    submitFeedback: ANY_CONSUMER,
    listFeedback: '401 403 ok ok ok ok ok',
    getFeedback: READERS,
    changeFeedback: AUTHOR,
    deleteFeedback: AUTHOR,
    openFeedback: OWNER,
    resolveFeedback: AUTHOR,
    reopenFeedback: BOTH_PARTIES,
    listMessages: READERS,
    block: BOTH_PARTIES,
    unblock: BOTH_PARTIES,
    getInboxSummary: ANY_MANAGER,
    listOffers: OWNER,
    createOffer: OWNER,
    changeOffer: OWNER,
    grantReward: OWNER,
    listRewards: ANY_CONSUMER,
    redeemReward: OWNER,
    getReport: OWNER_OR_OPERATOR,
    exportReport: OWNER_OR_OPERATOR,
    flagPlace: ANY_PARTY,
    flagThread: BOTH_PARTIES,
    reviewPlace: OPERATOR,
    listQueuedPlaces: OPERATOR,
    listFlags: OPERATOR,
    dismissFlag: OPERATOR,
    listUsers: OPERATOR,
    reviewUser: OPERATOR
};

const SOCKET_MATRIX: Record<keyof typeof clientEvents, string> = {
    auth: 'unauthorized invalid invalid invalid invalid invalid invalid',
    ping: 'unauthorized ok ok ok ok ok ok',
    'message:send': 'unauthorized forbidden not_found not_found forbidden ok ok',
    'message:read': 'unauthorized forbidden not_found not_found forbidden ok ok'
};

describe('every route', () => {
    it.each(Object.keys(routes) as RouteName[])('%s admits only whom its row names', async (name) => {
        expect(server.app.hasRoute({ method: routes[name].method, url: API_PREFIX + routes[name].path })).toBe(true);
        const { users, requests, feedback, reward } = await makeScene(server);
        const results = [];
        for (const who of COLUMNS) {
            const { status, body } = await server.call(who === 'stranger' ? null : users[who], name, requests[name]);
            results.push(status < 300 ? 'ok' : status);

            const hidden = ['passwordHash'];
            if (who !== 'author' && name !== 'submitFeedback') hidden.push('consumerLat');
            if (who !== 'author' && who !== 'operator') hidden.push(users.author.email);
            if (COLUMNS.indexOf(who) < COLUMNS.indexOf('operator'))
                hidden.push(feedback.id, reward.code, users.author.id);
            for (const secret of hidden) expect(JSON.stringify(body), who).not.toContain(secret);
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
