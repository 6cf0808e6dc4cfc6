import { expect, test } from 'vitest';

import { isPressing, noticeFor } from '@util/alerts/noticeFor';

const thread: any = { consumerId: 'guest', state: 'seen', unreadCount: 1, rewards: [], lines: [] };
const line = (kind: string, side: string) => ({ lines: [{ kind, side, at: 'now' }] });

test.each([
    [{ unreadCount: 2 }, 'message', 'message'],
    [{ unreadCount: 2, lastMessage: { phraseKey: 'problem.fire' } }, 'message', 'problem'],
    [{ unreadCount: 0 }, null, null],
    [{ rewards: [{}] }, 'reward', null],
    [line('resolved', 'consumer'), null, 'resolved'],
    [line('reopened', 'consumer'), null, 'reopened'],
    [line('reopened', 'business'), 'reopened', null],
    [line('taken', 'business'), 'taken', null],
    [line('handled', 'business'), 'handled', null]
])('the change %j tells the guest %s and the owner %s', (change, guest, owner) => {
    expect(noticeFor({ before: thread, after: { ...thread, ...change } }, 'guest')).toBe(guest);
    expect(noticeFor({ before: thread, after: { ...thread, ...change } }, 'owner')).toBe(owner);
});

test.each([
    [{ state: 'new', unreadCount: 0 }, null, 'feedback'],
    [{ state: 'in_conversation', unreadCount: 2 }, 'message', 'message'],
    [{ state: 'resolved', unreadCount: 0, rewards: [{}], ...line('resolved', 'consumer') }, null, null]
])('an uncached thread with %j tells the guest %s and the owner %s', (fields, guest, owner) => {
    const change = { before: undefined, after: { ...thread, ...fields } };
    expect([noticeFor(change, 'guest'), noticeFor(change, 'owner')]).toEqual([guest, owner]);
});

test('a line is news once', () => {
    const resolved = { ...thread, ...line('resolved', 'consumer') };
    expect(noticeFor({ before: resolved, after: { ...resolved, unreadCount: 0 } }, 'owner')).toBeNull();
});

test.each([
    ['message', {}, true],
    ['message', { isProblem: false }, false],
    ['resolved', { needsReply: false }, false],
    ['message', { takenBy: { userId: 'owner' } }, true],
    ['problem', { takenBy: { userId: 'other' } }, false],
    ['problem', { takenBy: { userId: 'other' }, urgent: true }, true]
] as const)('a %s with %j rings: %s', (event, fields, rings) => {
    const about = { ...thread, isProblem: true, needsReply: true, takenBy: null, ...fields };
    expect([isPressing({ event, about }, 'owner'), isPressing({ event, about }, 'guest')]).toEqual([rings, false]);
});
