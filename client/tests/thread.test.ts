import { expect, test, vi } from 'vitest';

import { ApiError } from '../src/api/ApiError';
import { watchLateness } from '../src/connection/lateness';
import { suggestionsFor } from '../src/thread/suggestions';
import { timelineOf } from '../src/thread/timeline';

const at = (minute: number) => new Date(minute * 60_000).toISOString();
const thread: any = {
    id: 'thread',
    consumerId: 'guest',
    opinionType: 'complaint',
    state: 'in_conversation',
    firstReplyAt: null,
    ownerReadSeq: 1,
    consumerReadSeq: 0,
    rewards: []
};
const messagesOf = (...lines: [senderId: string, minute: number, phraseKey?: string][]): any[] =>
    lines.map(([senderId, minute, phraseKey], index) => ({
        seq: index + 1,
        clientId: String(index),
        senderId,
        phraseKey,
        sentAt: at(minute)
    }));

test('a run of messages ends where the sender or the read state changes, or after a pause', () => {
    const messages = messagesOf(['guest', 0], ['guest', 0], ['guest', 1], ['guest', 9], ['owner', 9]);
    expect(timelineOf(thread, messages, [], 'guest')).toMatchObject([
        { isRead: true, endsRun: true },
        { isRead: false, endsRun: false },
        { endsRun: true },
        { endsRun: true },
        { endsRun: true }
    ]);
});

test('a reward sits where it was given, and a message that has arrived is not shown as unsent too', () => {
    const rewarded = { ...thread, rewards: [{ id: 'reward', issuedAt: at(1) }] };
    const outbox: any[] = ['1', '2'].map((clientId) => ({
        kind: 'message',
        clientId,
        message: { feedbackId: 'thread' }
    }));
    const entries = timelineOf(rewarded, messagesOf(['guest', 0], ['guest', 2]), outbox, 'guest');
    expect(entries.map(({ kind }) => kind)).toEqual(['message', 'reward', 'message', 'unsent']);
});

test.each([
    ['the guest has only added to a complaint', {}, ['guest.stillHere'], 'reply.coming', 'guest.thanks'],
    ['the owner has answered', { firstReplyAt: at(0) }, ['reply.coming'], 'settled.ask', 'guest.thanks'],
    ['the owner has asked', { firstReplyAt: at(0) }, ['settled.ask'], 'reply.coming', 'settled.yes'],
    ['the guest has said no', { firstReplyAt: at(0) }, ['settled.ask', 'settled.no'], 'reply.coming', 'guest.thanks'],
    [
        'praise was answered',
        { firstReplyAt: at(0), opinionType: 'praise' },
        ['reply.glad'],
        'reply.thanks',
        'guest.thanks'
    ],
    ['it is resolved', { state: 'resolved' }, ['settled.ask'], 'reply.thanks', 'guest.thanks']
])('the first ready reply when %s', (_, fields, said, forOwner, forGuest) => {
    const feedback = { ...thread, ...fields };
    const entries = timelineOf(feedback, messagesOf(...said.map((key): any => ['anyone', 0, key])), [], 'guest');
    expect([true, false].map((side) => suggestionsFor(feedback, entries, side)[0])).toEqual([forOwner, forGuest]);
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
