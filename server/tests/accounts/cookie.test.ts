import { expect, it } from 'vitest';

import { outcome } from '../support/checks';
import { makeUser } from '../support/fixtures';
import { useServer } from '../support/useServer';

const server = useServer();
const cookieOf = ({ headers }) => headers['set-cookie'][0].split(';')[0];
const refresh = (cookie: string, headers = {}) =>
    server.call(null, 'refreshByCookie', {
        body: '{}',
        headers: { cookie, 'content-type': 'application/json', ...headers }
    });

async function browser(headers = {}) {
    const user = await makeUser(server, 'consumer');
    const reply = await server.call(null, 'setCookie', { body: user, headers });
    return { user, reply, cookie: cookieOf(reply) };
}

it('keeps the refresh token from scripts, from other sites and from other routes', async () => {
    const { reply, cookie } = await browser({ origin: 'https://quietword.example' });
    const attributes = reply.headers['set-cookie']![0].split('; ').slice(1);
    expect(attributes.sort()).toEqual([
        'HttpOnly',
        'Max-Age=7776000',
        'Path=/api/v1/auth/cookie',
        'SameSite=Strict',
        'Secure'
    ]);
    expect((await browser()).reply.headers['set-cookie']![0]).not.toContain('Secure');
    expect(outcome(await server.call(null, 'getMe', { headers: { cookie } }))).toBe('401 unauthorized');
});

it('rotates the token inside the cookie, until the session ends', async () => {
    const { user, cookie } = await browser();
    const renewed = await refresh(cookie);
    expect(Object.keys(renewed.body).sort()).toEqual(['sessionToken', 'user']);
    expect(cookieOf(renewed)).not.toBe(cookie);
    expect((await server.ok(renewed.body, 'getMe')).id).toBe(user.id);

    await server.ok(null, 'revokeSession', { body: user });
    expect([outcome(await refresh(cookieOf(renewed))), outcome(await refresh(''))]).toEqual([
        '401 unauthorized',
        '401 unauthorized'
    ]);
});

it.each([
    { 'content-type': 'text/plain' },
    { 'content-type': 'text/plain; application/json' },
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' }
])('neither reads nor sets the cookie for a request with %j', async (headers) => {
    const { user, cookie } = await browser();
    const planted = await server.call(null, 'setCookie', {
        body: JSON.stringify(user),
        headers: { 'content-type': 'application/json', ...headers }
    });
    for (const reply of [planted, await refresh(cookie, headers)]) {
        expect([outcome(reply), reply.headers['set-cookie']]).toEqual(['403 forbidden', undefined]);
    }
});
