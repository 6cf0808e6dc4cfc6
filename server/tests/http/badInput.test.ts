import { clientEvents, errorSchema, type Route, type RouteName, routes } from '@quietword/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';
import { makeScene, uploadOf } from './scene';

const server = useServer();

const UUID = '00000000-0000-4000-8000-000000000000';
const AWKWARD = [
    ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, [], {}, [null], [[]]],
    ...[
        '',
        ' ',
        '\u0000',
        'a\u0000b',
        '\ud800',
        "'; --",
        '%_\\',
        '$1',
        '{}',
        '__proto__',
        'constructor',
        'NaN',
        '1e999',
        '١٠'
    ],
    ...[
        '👨‍👩‍👧‍👦'.repeat(90),
        'a'.repeat(5000),
        `a${'\u0301'.repeat(1200)}`,
        'a:* & !',
        '9999-12-31T23:59:59-23:59',
        '1970-01-01T00:00:00+23:59'
    ],
    ...[
        UUID,
        `{${UUID}}`,
        `${'9'.repeat(14)}_${UUID}`,
        `a.1.${'9'.repeat(15)}.${UUID}`,
        JSON.parse('{"__proto__":{"a":1}}')
    ]
];
const GENERATED = fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), {
    seed: 3,
    numRuns: 8
});

/** Copies of a value, each with one part of it replaced by something awkward. */
function* spoiled(value: any, isWhole = true): Generator<any> {
    if (!isWhole) yield* [...AWKWARD, ...GENERATED];
    if (typeof value !== 'object' || value === null) return;
    for (const key of Object.keys(value)) {
        for (const part of spoiled(value[key], false))
            yield Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part });
    }
}

function expectOrderly({ status, error }: { status: number; error?: unknown }, request: unknown) {
    expect(status, JSON.stringify(request).slice(0, 600)).toBeLessThan(500);
    if (status >= 400) errorSchema.parse(error);
}

const takingInput = Object.entries(routes as Record<RouteName, Route>).filter(
    ([, route]) => route.params || route.query || route.body
);

describe('bad input never gives a 500 or a hang', () => {
    it.each(takingInput)('on %s', async (name: any, { access }) => {
        const { users, requests } = await makeScene(server);
        const sender = [users.owner, users.author, users.operator].find(
            ({ role }) => typeof access === 'string' || access.includes(role!)
        )!;
        const { params, query, body, headers } = requests[name];
        const variants = [
            ...(params
                ? Object.keys(params).flatMap((key) =>
                      AWKWARD.map((id) => ({ params: { ...params, [key]: String(id).toWellFormed() } }))
                  )
                : []),
            ...[...spoiled(query)].map((query) => ({ query })),
            ...(body ? [...spoiled(body, false)] : []).map((body) => ({ body: JSON.stringify(body) }))
        ];
        for (const variant of variants) {
            const request = {
                params,
                query,
                body,
                ...variant,
                headers: { ...headers, 'content-type': 'application/json' }
            };
            const reply = await server.call(sender, name, request);
            // There is no translator here.
            if (!(name.startsWith('translate') && reply.status === 503)) expectOrderly(reply, variant);
            // Otherwise every later variant would stop at the first rating.
            if (name.startsWith('submit') && reply.status === 201) {
                await server.ok(sender, 'deleteFeedback', { params: reply.body.feedback });
                await server.db.deleteFrom('deletedFeedback').execute();
            }
        }
    });

    it('on an upload', async () => {
        const { users, requests } = await makeScene(server);
        const { body, headers } = requests.uploadPhoto as { body: Buffer; headers: Record<string, string> };
        const variants = [
            ...[0, 3, 20, 80, 120, body.length - 8].map((length) => ({ headers, body: body.subarray(0, length) })),
            ...['multipart/form-data', 'multipart/form-data; boundary=', 'image/png', ';'].map((type) => ({
                body,
                headers: { 'content-type': type }
            })),
            ...fc.sample(fc.uint8Array(), { seed: 3, numRuns: 10 }).map((bytes) => uploadOf(Buffer.from(bytes))),
            { body: { photo: 'x' } },
            {}
        ];
        for (const variant of variants) expectOrderly(await server.call(users.author, 'uploadPhoto', variant), variant);
    });

    it.each(Object.keys(clientEvents))('on the socket event %s', async (event) => {
        const { users, feedback } = await makeScene(server);
        const socket = await connectAs(server, users.author);
        const { id: upTo } = await socket.say(feedback.id, 'Hello');
        const data = {
            feedbackId: feedback.id,
            clientId: '',
            text: 'Hi',
            languageHint: 'en',
            phraseKey: null,
            phraseValue: null,
            reopen: true,
            spotCode: null,
            upTo
        };
        let count = 0;
        for (const variant of spoiled(data, false)) {
            const reply = await socket.ask(
                event,
                variant?.clientId === '' ? { ...variant, clientId: `c${count++}` } : variant
            );
            expect(['internal', 'unavailable'], JSON.stringify(variant)).not.toContain(reply.data?.code);
            socket.frames.length = 0;
        }
    });
});
