import { randomUUID } from 'node:crypto';

import { type Feedback, type FeedbackState, isProblemPhrase, isUrgentPhrase, stateAfter } from '@quietword/contract';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { newsOf } from '../notifications/news';
import { backdate, expectExactAggregates, expectExactSummary, HOUR_MS } from '../support/checks';
import { makeMember, makeOffer, makeSpot, makeThread, rate } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useServer } from '../support/useServer';

const server = useServer();
afterAll(() => expectExactAggregates(server.db));

async function scene(fields = {}) {
    const thread = await makeThread(server, fields);
    const { owner, consumer, params } = thread;
    const [guest, manager] = [await connectAs(server, consumer), await connectAs(server, owner)];
    const view = (as = owner) => server.ok(as, 'getFeedback', { params });
    return { ...thread, id: params.id, guest, manager, view };
}

const GUEST_WORDS = ['words', 'guest.thanks', 'settled.yes', 'problem.cold', 'problem.allergy'] as const;
const STEPS = [...GUEST_WORDS, 'reply', 'open', 'handle', 'resolve', 'guestReopens', 'staffReopens', 'block'] as const;

/** The terms as the manual words them, worked out from what has happened. */
function modelOf(rating: { score: number; opinionType: string }) {
    const thread = { state: 'new' as FeedbackState, unread: true, handled: false, blocked: false };
    const phrases: string[] = [];
    let guestMovedLast = rating.opinionType !== 'praise';
    let unreadMessages = false;

    function take(step: (typeof STEPS)[number]) {
        const isResolved = thread.state === 'resolved';
        if (step === 'block') thread.blocked = !thread.blocked;
        else if (step === 'open') Object.assign(thread, { state: stateAfter(thread.state, 'open'), unread: false });
        else if (step === 'handle') {
            if (!isResolved && !thread.handled) [thread.handled, guestMovedLast] = [true, false];
        } else if (step === 'resolve') {
            if (!isResolved) Object.assign(thread, { state: 'resolved', unread: thread.unread || !thread.blocked });
        } else if (step === 'guestReopens' || step === 'staffReopens') {
            if (!isResolved) return;
            guestMovedLast = step === 'guestReopens';
            Object.assign(thread, { state: stateAfter(thread.state, 'reopen'), handled: false });
            thread.unread ||= guestMovedLast && !thread.blocked;
        } else if (!thread.blocked) {
            thread.state = stateAfter(thread.state, 'message');
            if (step === 'reply')
                return void ([guestMovedLast, thread.unread] = [false, thread.unread && unreadMessages]);
            phrases.push(step);
            [thread.unread, unreadMessages] = [true, true];
            guestMovedLast ||= step !== 'guest.thanks';
            thread.handled &&= step === 'guest.thanks' || step === 'settled.yes';
        }
    }

    function terms(): Partial<Feedback> {
        const isOpen = thread.state !== 'resolved' && !thread.handled;
        return {
            state: thread.state,
            unread: thread.unread,
            needsReply: isOpen && !thread.blocked && guestMovedLast,
            isProblem: rating.opinionType === 'complaint' || rating.score <= 2 || phrases.some(isProblemPhrase),
            latestProblem: phrases.findLast(isProblemPhrase) ?? null,
            urgent: isOpen && phrases.some(isUrgentPhrase)
        };
    }
    return { take, terms };
}

it('keeps to its terms through any run of moves, and a wait runs from its first move', async () => {
    const ratings = fc.record({
        score: fc.constantFrom(2, 5),
        opinionType: fc.constantFrom('praise', 'suggestion', 'complaint')
    });
    await fc.assert(
        fc.asyncProperty(
            ratings,
            fc.array(fc.constantFrom(...STEPS), { minLength: 10, maxLength: 16 }),
            async (rating, steps) => {
                const { owner, consumer, params, id, guest, manager, view } = await scene(rating);
                const model = modelOf(rating);
                const write = (socket, phraseKey?: string) =>
                    socket.ask('message:send', { feedbackId: id, clientId: randomUUID(), text: '…', phraseKey });
                let before = await view();
                for (const step of steps) {
                    const actions = {
                        words: () => write(guest),
                        reply: () => write(manager),
                        open: () => server.ok(owner, 'openFeedback', { params }),
                        handle: () => server.ok(owner, 'handleFeedback', { params }),
                        resolve: () => server.ok(consumer, 'resolveFeedback', { params }),
                        guestReopens: () => server.ok(consumer, 'reopenFeedback', { params }),
                        staffReopens: () => server.ok(owner, 'reopenFeedback', { params }),
                        block: () => server.ok(owner, before.blockedByOwner ? 'unblock' : 'block', { params })
                    };
                    await (actions[step] ?? (() => write(guest, step)))();
                    model.take(step);
                    const after = await view();
                    expect(after, step).toMatchObject(model.terms());
                    if (before.needsReply && after.needsReply) expect(after.waitingSince).toBe(before.waitingSince);
                    expect(after.waitingSince !== null).toBe(after.needsReply);
                    before = after;
                }
                await expectExactSummary(server, owner);
                for (const socket of [guest, manager]) socket.close();
            }
        ),
        { seed: 1, numRuns: 40 }
    );
});

describe('resolving and reopening', () => {
    it('show as lines between the messages, with the names of the team', async () => {
        const { owner, consumer, params, id, manager, view } = await scene();
        await server.ok(owner, 'takeFeedback', { params });
        await manager.say(id, 'Coming');
        await server.ok(owner, 'handleFeedback', { params });
        await server.ok(consumer, 'resolveFeedback', { params });
        await server.ok(owner, 'reopenFeedback', { params });
        const [staff, at] = [{ side: 'business', name: owner.displayName }, expect.any(String)];
        expect((await view(consumer)).lines).toEqual([
            { kind: 'taken', afterSeq: 0, at, ...staff },
            { kind: 'handled', afterSeq: 1, at, ...staff },
            { kind: 'resolved', afterSeq: 1, at, side: 'consumer', name: null },
            { kind: 'reopened', afterSeq: 1, at, ...staff }
        ]);
    });

    it('keep only the latest 50 lines', async () => {
        const { consumer, params, view } = await scene();
        for (let round = 0; round < 26; round++) {
            for (const route of ['resolveFeedback', 'reopenFeedback'] as const)
                await server.ok(consumer, route, { params });
        }
        const { lines } = await view();
        expect([lines.length, lines.at(-1)!.kind]).toEqual([50, 'reopened']);
    });

    it("start a new wait on the guest's reopening, and none on the business's", async () => {
        const { owner, consumer, params, id, feedback } = await scene();
        await backdate(server.db, id, 5 * HOUR_MS);
        await server.ok(consumer, 'resolveFeedback', { params });
        const { waitingSince } = await server.ok(consumer, 'reopenFeedback', { params });
        expect(waitingSince! >= feedback.createdAt).toBe(true);
        await server.ok(consumer, 'resolveFeedback', { params });
        expect((await server.ok(owner, 'reopenFeedback', { params })).waitingSince).toBeNull();
    });

    it('raise nothing past a block, and neither does a new rating', async () => {
        const { owner, consumer, place, params, id, view } = await scene();
        await server.ok(owner, 'openFeedback', { params });
        const { movedAt } = await server.ok(owner, 'block', { params });
        await server.ok(consumer, 'resolveFeedback', { params });
        await server.ok(consumer, 'reopenFeedback', { params });
        expect(await view()).toMatchObject({ unread: false, needsReply: false, movedAt });
        expect(await newsOf(server.db, id)).toHaveLength(1);

        await backdate(server.db, id, 25 * HOUR_MS);
        const { feedback } = await rate(server, consumer, place);
        expect(feedback).toMatchObject({ blockedByOwner: true, needsReply: false });
        expect(await newsOf(server.db, feedback.id)).toEqual([]);
    });
});

describe('unread', () => {
    it('is one state for the team', async () => {
        const { owner, place, params } = await scene();
        const member = await makeMember(server, owner, place);
        expect(await server.ok(member, 'getUnread')).toEqual({ count: 1 });
        expect((await server.ok(member, 'openFeedback', { params })).seenAt).not.toBeNull();
        expect(await server.ok(owner, 'getUnread')).toEqual({ count: 0 });
    });

    it('outlasts an opening or a reading that was made before the last move and sent after it', async () => {
        const { owner, consumer, params, id, guest, manager, view } = await scene();
        const message = await guest.say(id, 'Hello?');
        const { movedAt: upTo } = await view();
        await server.ok(consumer, 'resolveFeedback', { params });
        await manager.ask('message:read', { feedbackId: id, upTo: message.id });
        const late = await server.ok(owner, 'openFeedback', { params, body: { upTo } });
        expect(late).toMatchObject({ unread: true, unreadCount: 0 });
        expect((await server.ok(owner, 'openFeedback', { params, body: { upTo: late.movedAt } })).unread).toBe(false);
    });

    it('for the guest is a message, a given reward or a reopening', async () => {
        const { owner, consumer, place, params, id, guest, manager } = await scene();
        const count = async () => (await server.ok(consumer, 'getUnread')).count;
        const offer = await makeOffer(server, place, { auto: false });
        await server.ok(owner, 'takeFeedback', { params });
        expect(await count()).toBe(0);

        const { id: upTo } = await manager.say(id, 'Sorry');
        await server.ok(consumer, 'markSeen', { params });
        expect(await count()).toBe(1);
        await guest.ask('message:read', { feedbackId: id, upTo });
        await server.ok(consumer, 'resolveFeedback', { params });
        for (const route of ['grantReward', 'reopenFeedback'] as const) {
            expect(await count()).toBe(0);
            await server.ok(owner, route, { params, body: { offerId: offer.id } });
            expect(await count()).toBe(1);
            await server.ok(consumer, 'markSeen', { params });
        }
    });
});

describe('"Something else is wrong"', () => {
    it("reopens yesterday's praise as a problem at the new spot, free for anyone to take", async () => {
        const { owner, consumer, place, params, id, guest, manager, view } = await scene({
            score: 5,
            opinionType: 'praise'
        });
        const room = await makeSpot(server, owner, place, '4', 'room');
        await manager.say(id, 'Thank you');
        await server.ok(consumer, 'resolveFeedback', { params });

        const problem = {
            phraseKey: 'problem.hazard',
            reopen: true,
            spotCode: room.code.toLowerCase(),
            clientId: 'one'
        };
        for (let copy = 0; copy < 2; copy++) await guest.say(id, 'A hazard', problem);
        expect(await view()).toMatchObject({
            state: 'in_conversation',
            spot: { kind: 'room', label: '4' },
            latestProblem: 'problem.hazard',
            urgent: true,
            needsReply: true,
            takenBy: null,
            messageCount: 2,
            lines: [{ kind: 'resolved' }, { kind: 'reopened', afterSeq: 1 }]
        });
        expect((await newsOf(server.db, id)).at(-1)).toEqual({ kind: 'problem', to: 'business' });
        const tallies = server.db
            .selectFrom('problemDays')
            .select(['phraseKey', 'count'])
            .where('placeId', '=', place.id);
        expect(await tallies.execute()).toEqual([{ phraseKey: 'problem.hazard', count: 1 }]);
    });

    it("keeps the spot for another place's code, and means nothing from the business", async () => {
        const [{ owner, consumer, place, params, id, guest, manager, view }, other] = [await scene(), await scene()];
        const [here, elsewhere] = [
            await makeSpot(server, owner, place),
            await makeSpot(server, other.owner, other.place, '9')
        ];
        await guest.say(id, 'Here', { spotCode: here.code });
        await guest.say(id, 'There', { spotCode: elsewhere.code });
        await server.ok(consumer, 'resolveFeedback', { params });
        await manager.say(id, 'Fire', { phraseKey: 'problem.fire', reopen: true });
        expect(await view()).toMatchObject({ spot: { label: '12' }, state: 'resolved', latestProblem: null });
    });
});

it('carries a phrase with its number, and refuses it without one', async () => {
    const { consumer, params, id, manager, view } = await scene();
    const phrase = { feedbackId: id, clientId: 'one', text: 'In 5 minutes', phraseKey: 'reply.inMinutes' };
    expect((await manager.ask('message:send', phrase)).data).toMatchObject({ code: 'invalid', field: 'phraseValue' });
    const { data } = await manager.ask('message:send', { ...phrase, phraseValue: 5 });
    expect((await server.ok(consumer, 'listMessages', { params })).items).toEqual([{ ...data, phraseValue: 5 }]);
    expect((await view()).lastMessage).toMatchObject({ side: 'business', phraseValue: 5 });
});
