import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { newsOf } from '../notifications/news';
import { backdate, HOUR_MS } from '../support/checks';
import { makeThread, makeUser, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer();

async function chat(fields = {}) {
    const thread = await makeThread(server, fields);
    const [guest, manager] = [await connectAs(server, thread.consumer), await connectAs(server, thread.owner)];
    const view = (as = thread.owner) => server.ok(as, 'getFeedback', { params: thread.params });
    const draft = (fields = {}) => ({
        feedbackId: thread.feedback.id,
        clientId: randomUUID(),
        text: 'Hello',
        ...fields
    });
    return { ...thread, id: thread.feedback.id, guest, manager, view, draft };
}

describe('a message', () => {
    it("reaches every socket of both parties before the state it causes, and no one else's", async () => {
        const { id, owner, consumer, guest, manager, params } = await chat();
        const tablet = await connectAs(server, owner);
        const outsiders = [];
        for (const role of ['consumer', 'business', 'operator'] as const) {
            outsiders.push(await connectAs(server, await makeUser(server, role)));
        }

        const message = await manager.say(id, 'We are very sorry, someone is coming to you now.');
        expect(message).toMatchObject({ seq: 1, senderId: owner.id, language: 'en', readAt: null });
        expect((await server.ok(consumer, 'listMessages', { params })).items).toEqual([message]);
        for (const [socket, user] of [
            [guest, consumer],
            [manager, owner],
            [tablet, owner]
        ] as const) {
            expect(await socket.events()).toEqual([
                { event: 'message:new', data: message },
                { event: 'feedback:state', data: await server.ok(user, 'getFeedback', { params }) }
            ]);
        }
        for (const socket of outsiders) expect(await socket.events()).toEqual([]);
    });

    it('sent twice under one client id is one message, one event and one notice', async () => {
        const { id, owner, guest, manager, draft } = await chat();
        const tablet = await connectAs(server, owner);
        const data = draft();
        const acks = await Promise.all([manager, manager, tablet].map((socket) => socket.ask('message:send', data)));
        for (const ack of acks) expect(ack).toMatchObject({ event: 'ack', data: acks[0].data });
        expect(await guest.events()).toHaveLength(2);
        expect((await newsOf(server.db, id)).slice(1)).toEqual([{ kind: 'message', to: 'consumer' }]);
        expect((await guest.ask('message:send', data)).data.seq).toBe(2);
    });

    it('holds 1,000 characters as a reader counts them', async () => {
        const { guest, draft, view } = await chat();
        const text = `${'a'.repeat(999)}👨‍👩‍👧‍👦`;
        expect((await guest.ask('message:send', draft({ text }))).data.text).toBe(text);
        expect((await view()).lastMessage!.text.length).toBeLessThan(200);
        expect(await guest.ask('message:send', draft({ text: `a${text}` }))).toMatchObject({
            event: 'error',
            data: { code: 'invalid', field: 'text', reason: 'too_long', limit: 1000 }
        });
        expect((await guest.ask('message:send', draft({ text: ' \u0000' }))).data.reason).toBe('required');
    });

    it("from the phrasebook takes the sender's language", async () => {
        const { id, manager } = await chat();
        const message = await manager.say(id, 'Danke!', { phraseKey: 'reply.thanks', languageHint: 'de-AT' });
        expect(message).toMatchObject({ language: 'de', phraseKey: 'reply.thanks' });
    });

    it('keeps the order sent, and pages newest first without gaps', async () => {
        const { id, consumer, guest, manager, params } = await chat();
        const texts = Array.from({ length: 60 }, (_, index) => String(index));
        await Promise.all([guest, manager].flatMap((socket) => texts.map((text) => socket.say(id, text))));

        const pages = [await server.ok(consumer, 'listMessages', { params })];
        while (pages[0].nextCursor) {
            pages.unshift(
                await server.ok(consumer, 'listMessages', { params, query: { cursor: pages[0].nextCursor } })
            );
        }
        const all = pages.flatMap(({ items }) => items);
        expect(pages.map(({ items }) => items.length)).toEqual([20, 50, 50]);
        expect(all.map(({ seq }) => seq)).toEqual(all.map((_, index) => index + 1));
        expect(all.map(({ sentAt }) => sentAt)).toEqual(all.map(({ sentAt }) => sentAt).sort());
        expect(all.filter(({ senderId }) => senderId === consumer.id).map(({ text }) => text)).toEqual(texts);
    });
});

describe('a thread', () => {
    it("needs a reply while its last word is the consumer's, since their first unanswered one", async () => {
        const { id, feedback, guest, manager, view } = await chat();
        await guest.say(id, 'Hello?');
        expect(await view()).toMatchObject({
            state: 'in_conversation',
            waitingSince: feedback.createdAt,
            firstReplyAt: null
        });
        await manager.say(id, 'Coming');
        const { firstReplyAt, ...answered } = await view();
        expect(answered).toMatchObject({ needsReply: false, waitingSince: null });
        await guest.say(id, 'Thanks');
        expect((await view()).waitingSince! >= firstReplyAt!).toBe(true);
        await manager.say(id, 'Welcome');
        expect((await view()).firstReplyAt).toBe(firstReplyAt);
    });

    it('of praise needs no reply until the consumer writes', async () => {
        const { id, guest, view } = await chat({ opinionType: 'praise' });
        expect((await view()).needsReply).toBe(false);
        await guest.say(id, 'One question');
        expect((await view()).needsReply).toBe(true);
    });

    it('stays resolved after a thank-you, and lives on when its place is suspended', async () => {
        const { id, consumer, place, guest, manager, view, params } = await chat();
        await server.ok(consumer, 'resolveFeedback', { params });
        await server.db.updateTable('places').set({ status: 'suspended' }).where('id', '=', place.id).execute();
        await guest.say(id, 'Thank you');
        expect((await manager.next('message:new')).text).toBe('Thank you');
        expect(await view()).toMatchObject({ state: 'resolved', needsReply: false, unreadCount: 1 });
    });
});

describe('reading', () => {
    it("marks the other party's messages up to the one named, and nothing else does", async () => {
        const { id, consumer, guest, manager, view, params } = await chat();
        const sent = [
            await manager.say(id, '1'),
            await guest.say(id, '2'),
            await manager.say(id, '3'),
            await manager.say(id, '4')
        ];
        await server.ok(consumer, 'listMessages', { params });
        expect((await view(consumer)).unreadCount).toBe(3);

        expect(await guest.ask('message:read', { feedbackId: id, upTo: sent[2].id })).toMatchObject({
            event: 'ack',
            data: null
        });
        const { readAt, ...read } = await manager.next('message:read');
        expect(read).toEqual({ feedbackId: id, upTo: sent[2].id });
        const { items } = await server.ok(consumer, 'listMessages', { params });
        expect(items.map((message) => message.readAt)).toEqual([readAt, null, readAt, null]);

        const after = await view(consumer);
        expect(after).toMatchObject({ unreadCount: 1, consumerReadSeq: 3, ownerReadSeq: 0 });
        await guest.ask('message:read', { feedbackId: id, upTo: sent[0].id });
        expect(await view(consumer)).toEqual(after);
    });

    it('knows no message of another thread', async () => {
        const [one, other] = [await chat(), await chat()];
        const { id: upTo } = await other.manager.say(other.id, 'Elsewhere');
        expect((await one.guest.ask('message:read', { feedbackId: one.id, upTo })).data.code).toBe('not_found');
    });
});

describe('a block', () => {
    it('stops both sides in all their threads until the blocker lifts it, and removes no score', async () => {
        const { id, owner, consumer, place, guest, manager, draft, params } = await chat();
        const early = draft();
        await guest.ask('message:send', early);
        expect(await server.ok(owner, 'block', { params })).toMatchObject({
            blockedByOwner: true,
            blockedByConsumer: false
        });
        await guest.next('feedback:state', (feedback) => feedback.blockedByOwner);

        await backdate(server.db, id, 25 * HOUR_MS);
        const { feedback: later } = await rate(server, consumer, place);
        expect(later.blockedByOwner).toBe(true);
        await server.ok(consumer, 'unblock', { params });
        for (const socket of [guest, manager]) {
            for (const feedbackId of [id, later.id]) {
                expect((await socket.ask('message:send', draft({ feedbackId }))).data.code).toBe('blocked');
            }
        }
        expect((await guest.ask('message:send', early)).event).toBe('ack');
        expect((await server.ok(owner, 'getPlace', { params: place })).ratingCount).toBe(2);

        await server.ok(owner, 'unblock', { params });
        expect((await guest.say(later.id, 'Hello again')).seq).toBe(1);
    });
});
