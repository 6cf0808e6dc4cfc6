import { expect, test } from 'vitest';

import { noticeFor } from '@util/alerts/noticeFor';

const thread: any = { consumerId: 'guest', state: 'seen', unreadCount: 1, rewards: [] };

test.each([
    [{ unreadCount: 2 }, 'notice.message', 'notice.message'],
    [{ unreadCount: 0 }, null, null],
    [{ rewards: [{}] }, 'notice.reward', null],
    [{ state: 'resolved' }, null, 'notice.resolved']
])('the change %j tells the guest %s and the owner %s', (change, guest, owner) => {
    expect(noticeFor(thread, { ...thread, ...change }, 'guest')).toBe(guest);
    expect(noticeFor(thread, { ...thread, ...change }, 'owner')).toBe(owner);
});

test('new feedback is news to the owner only', () => {
    expect(noticeFor(undefined, thread, 'owner')).toBe('notice.feedback');
    expect(noticeFor(undefined, thread, 'guest')).toBeNull();
});
