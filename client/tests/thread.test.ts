import { englishPhrasebook, isProblemPhrase } from '@quietword/contract';
import { expect, test, vi } from 'vitest';

import { ApiError } from '../src/api/ApiError';
import { watchLateness } from '../src/connection/lateness';
import { suggestionsFor } from '../src/thread/suggestions';
import { timelineOf } from '../src/thread/timeline';

const at = (minute: number) => new Date(minute * 60_000).toISOString();
const thread: any = {
    id: 'thread',
    opinionType: 'complaint',
    isProblem: true,
    state: 'in_conversation',
    spot: null,
    phraseKeys: [],
    latestProblem: null,
    handledAt: null,
    ownerReadSeq: 1,
    consumerReadSeq: 0,
    lines: [],
    rewards: []
};
const messagesOf = (...lines: [senderId: string, minute: number, phraseKey?: string][]): any[] =>
    lines.map(([senderId, minute, phraseKey], index) => ({
        seq: index + 1,
        clientId: String(index),
        senderId,
        side: senderId === 'guest' ? 'consumer' : 'business',
        phraseKey,
        sentAt: at(minute)
    }));

function repliesFor(side, fields, said: string[]) {
    const feedback = { ...thread, ...fields };
    const messages = messagesOf(
        ...said.map((key): any => [/^(reply|settled\.ask)/.test(key) ? 'owner' : 'guest', 0, key])
    );
    return suggestionsFor(feedback, timelineOf(feedback, messages, [], side), side);
}

test('a run of messages ends where the writer or the read state changes, or after a pause', () => {
    const messages = messagesOf(['guest', 0], ['guest', 0], ['guest', 1], ['guest', 9], ['owner', 9], ['member', 9]);
    expect(timelineOf(thread, messages, [], 'consumer')).toMatchObject([
        { isRead: true, endsRun: true },
        { isRead: false, startsRun: true, endsRun: false },
        { startsRun: false, endsRun: true },
        { endsRun: true },
        { endsRun: true },
        { startsRun: true, endsRun: true }
    ]);
});

test('a reward sits where it was given, and a message that has arrived is not shown as unsent too', () => {
    const rewarded = { ...thread, rewards: [{ id: 'reward', issuedAt: at(1) }] };
    const outbox: any[] = ['1', '2'].map((clientId) => ({
        kind: 'message',
        clientId,
        message: { feedbackId: 'thread' }
    }));
    const entries = timelineOf(rewarded, messagesOf(['guest', 0], ['guest', 2]), outbox, 'consumer');
    expect(entries.map(({ kind }) => kind)).toEqual(['message', 'reward', 'message', 'unsent']);
});

test('lines keep their order after the message that they follow, and end its run', () => {
    const lines = [
        { kind: 'taken', afterSeq: 0, at: at(0) },
        { kind: 'resolved', afterSeq: 1, at: at(1) },
        { kind: 'reopened', afterSeq: 1, at: at(1) }
    ];
    const entries: any[] = timelineOf({ ...thread, lines }, messagesOf(['owner', 1], ['owner', 1]), [], 'business');
    expect(entries.map((entry) => entry.line?.kind ?? entry.endsRun)).toEqual([
        'taken',
        true,
        'resolved',
        'reopened',
        true
    ]);
});

const PRAISE = { opinionType: 'praise', isProblem: false };

test.each([
    ['the guest has only added to a complaint', {}, ['guest.stillHere'], 'reply.coming', 'guest.stillHere'],
    ['the business has answered', {}, ['reply.coming'], 'settled.ask', 'guest.thanks'],
    ['the business has asked', {}, ['settled.ask'], 'reply.coming', 'settled.yes'],
    ['the business has asked where', {}, ['reply.where'], 'settled.ask', 'guest.atTable'],
    ['the guest has said no', {}, ['settled.ask', 'settled.no'], 'reply.coming', 'guest.stillHere'],
    ['a new problem follows the question', {}, ['settled.ask', 'problem.key'], 'reply.coming', 'guest.stillHere'],
    ['the guest asks how long', {}, ['reply.coming', 'guest.howLong'], 'reply.inMinutes', 'guest.stillHere'],
    ['praise was answered', PRAISE, ['reply.glad'], 'reply.thanks', 'guest.thanks'],
    [
        'a leak follows praise',
        { opinionType: 'praise' },
        ['reply.glad', 'problem.leak'],
        'reply.fixing',
        'guest.stillHere'
    ],
    [
        'a call is urgent',
        { opinionType: null, urgent: true, phraseKeys: ['problem.fainted'] },
        [],
        'reply.firstAid',
        'guest.stillHere'
    ],
    ['it is handled', { handledAt: at(1) }, ['reply.coming'], 'reply.thanks', 'settled.yes'],
    ['it is resolved', { state: 'resolved' }, ['settled.ask'], 'reply.thanks', 'guest.thanks']
])('the first ready reply when %s', (_, fields, said, forBusiness, forGuest) => {
    expect(['business', 'consumer'].map((side) => repliesFor(side, fields, said)[0])).toEqual([forBusiness, forGuest]);
});

test('whatever the problem, and after each reply, the business is offered three, and never asks where a known spot is', () => {
    for (const problem of Object.keys(englishPhrasebook).filter(isProblemPhrase)) {
        const said = [problem];
        for (let turn = 0; turn < 6; turn++) {
            const replies = repliesFor('business', { spot: { kind: 'table', label: '4' } }, said);
            expect(replies.length, problem).toBeGreaterThanOrEqual(3);
            expect(replies, problem).not.toContain('reply.where');
            expect(said, problem).not.toContain(replies[0]);
            said.push(replies[0]);
        }
    }
});

test('a server counts as late from an overdue answer until its next one', async () => {
    vi.useFakeTimers();
    const { store, watch } = watchLateness(100);
    watch(new Promise((_, fail) => setTimeout(fail, 200, new ApiError('offline')))).catch(() => null);
    await vi.advanceTimersByTimeAsync(99);
    expect(store.getState()).toBe(false);
    await vi.advanceTimersByTimeAsync(1);
    await watch(Promise.resolve());
    expect(store.getState()).toBe(true);
    await vi.advanceTimersByTimeAsync(100);
    expect(store.getState()).toBe(true);
    await watch(Promise.resolve());
    expect(store.getState()).toBe(false);
    vi.useRealTimers();
});
