export type PushKind = 'feedback' | 'message' | 'reward' | 'resolved' | 'reopened' | 'reminder';
type MailKind = 'unread' | 'reminder' | 'place_waiting';

export interface NoticeColumns {
    devices: { platform: 'ios' | 'android' };
    notices: { kind: PushKind | 'place_waiting' };
    deliveries: { channel: 'push' | 'mail'; kind: PushKind | MailKind };
}
