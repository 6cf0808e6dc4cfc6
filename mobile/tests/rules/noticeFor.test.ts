import { expect, test } from 'vitest';

import { noticeFor } from '@util/alerts/noticeFor';

const thread: any = { consumerId: 'guest', state: 'seen', unreadCount: 1, rewards: [] };

test.each([
    [{ unreadCount: 2 }, 'notice.message', 'notice.message'],
    [{ unreadCount: 0 }, null, null],
    [{ rewards: [{}] }, 'notice.reward', null],
    [{ state: 'resolved' }, null, 'notice.resolved']
])('the change %j tells the guest %s and the owner %s', (change, guest, owner) => {
    expect(noticeFor({ before: thread, after: { ...thread, ...change } }, 'guest')).toBe(guest);
    expect(noticeFor({ before: thread, after: { ...thread, ...change } }, 'owner')).toBe(owner);
});

test.each([
    [{ state: 'new', unreadCount: 0 }, null, 'notice.feedback'],
    [{ state: 'in_conversation', unreadCount: 2 }, 'notice.message', 'notice.message'],
    [{ state: 'resolved', unreadCount: 0, rewards: [{}] }, null, null]
])('an uncached thread with %j tells the guest %s and the owner %s', (fields, guest, owner) => {
    const change = { before: undefined, after: { ...thread, ...fields } };
    expect([noticeFor(change, 'guest'), noticeFor(change, 'owner')]).toEqual([guest, owner]);
});

test('reopening is news', () => {
    expect(noticeFor({ before: { ...thread, state: 'resolved' }, after: thread }, 'guest')).toBe('notice.reopened');
});
